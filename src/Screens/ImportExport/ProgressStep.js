import React from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Button from '../../Components/Button';
import EmptyState from '../../Components/EmptyState';
import ProgressBar from '../../Components/ProgressBar';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme';
import { formatCount, formatInteger } from '../../Utils/text';
import CenteredPage from './CenteredPage';

/** Without `progress`, the length of the wait is unknown. */
function ProgressStep({ title, progress, onCancel }) {
  const { colors } = useTheme();
  const message = progress
    ? `${formatInteger(progress.doneCount)} of ${formatCount(progress.totalCount, 'item')}. Keep Renewkey open.`
    : 'Nothing is saved until you have reviewed it.';
  return (
    <CenteredPage>
      <EmptyState icon="tray-arrow-down" title={title} message={message}>
        <View style={styles.indicator}>
          {progress ? (
            <ProgressBar fraction={progress.doneCount / progress.totalCount} />
          ) : (
            <ActivityIndicator color={colors.primary} aria-hidden />
          )}
        </View>
        <Button variant="tinted" title="Cancel" onPress={onCancel} />
      </EmptyState>
    </CenteredPage>
  );
}

const styles = StyleSheet.create({ indicator: { marginBottom: spacing.xl } });

export default ProgressStep;
