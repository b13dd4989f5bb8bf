import React from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../Components/Button';
import EmptyState from '../../Components/EmptyState';
import Notice from '../../Components/Notice';
import StickyFooter from '../../Components/StickyFooter';
import {
  describeAdditions,
  getRowNoun,
  hasSecrets,
} from '../../Domain/import/importText';
import { useAnnouncement } from '../../Hooks/useAnnouncement';
import { spacing } from '../../theme';
import { formatCount, formatInteger } from '../../Utils/text';
import CenteredPage from './CenteredPage';

const STOP_STATES = {
  cancelled: { icon: 'pause', tone: 'neutral', title: 'Import cancelled' },
  locked: {
    icon: 'lock-outline',
    tone: 'warning',
    title: 'Import paused',
    cause: 'Renewkey locked during the import.',
  },
  failed: { icon: 'alert-outline', tone: 'error', title: 'Import stopped' },
};

function describeResult(result) {
  const { stop, savedCount, totalCount } = result;
  if (!stop) {
    return {
      icon: 'check',
      tone: 'success',
      title: `${formatCount(savedCount, 'item')} imported`,
      message: describeAdditions(result) || 'Your cards are up to date.',
    };
  }
  const { cause = stop.message, ...state } = STOP_STATES[stop.reason];
  const savedText =
    savedCount === 0
      ? 'Nothing was saved.'
      : `Saved the first ${formatInteger(savedCount)} of ${formatCount(totalCount, 'item')}. ${describeAdditions(result)}`;
  return {
    ...state,
    message: [cause, savedText].filter(Boolean).join(' ').trim(),
  };
}

function ResultStep({
  result,
  file,
  parsedFile,
  onResume,
  onImportMore,
  onDone,
}) {
  const { source, rowErrors } = parsedFile;
  const resultState = describeResult(result);
  useAnnouncement(`${resultState.title}. ${resultState.message}`);
  const footer = (
    <StickyFooter>
      {result.stop ? (
        <Button
          title={result.savedCount > 0 ? 'Import the rest' : 'Try again'}
          onPress={onResume}
        />
      ) : (
        <Button title="Done" onPress={onDone} />
      )}
      <Button
        isSmall
        variant="plain"
        title={result.stop ? 'Stop here' : 'Import another file'}
        onPress={result.stop ? onDone : onImportMore}
        style={styles.secondButton}
      />
    </StickyFooter>
  );
  return (
    <CenteredPage footer={footer}>
      <EmptyState {...resultState} />
      <View style={styles.notices}>
        {hasSecrets(parsedFile) && !file.isPasted && result.savedCount > 0 && (
          <Notice
            icon="delete-alert-outline"
            title="Delete the original file"
            message={`${file.fileName || 'It'} holds keys or passwords as plain text. Once you have what you need, delete it and empty the bin.`}
          />
        )}
        {source === 'backup' && result.keyCount + result.accountCount > 0 && (
          <Notice
            tone="primary"
            icon="key-outline"
            message="A backup holds no keys or passwords. Any that aren’t in this device’s keychain show as “Not on this device yet”."
          />
        )}
        {rowErrors.length > 0 && (
          <Notice
            tone="neutral"
            icon="information-outline"
            message={`${formatCount(rowErrors.length, getRowNoun(parsedFile).toLowerCase())} left out. You can fix the file and import it again; nothing is added twice.`}
          />
        )}
      </View>
    </CenteredPage>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, marginHorizontal: spacing.lg },
  secondButton: { marginTop: spacing.xs },
});

export default ResultStep;
