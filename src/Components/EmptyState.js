import React from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import AppText from './AppText';
import IconCircle from './IconCircle';

/** An empty, no-results or error state. `children` are the buttons for the next action. */
function EmptyState({ icon, tone, illustration, title, message, children }) {
  return (
    <View style={styles.container}>
      {illustration ?? <IconCircle icon={icon} tone={tone} size={72} />}
      <AppText
        role="heading"
        variant={illustration ? 'title' : 'heading'}
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    paddingHorizontal: 32,
    paddingVertical: spacing.xl,
  },
  title: { marginTop: spacing.lg, textAlign: 'center' },
  message: { marginTop: spacing.sm, textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: spacing.xs, marginTop: 20 },
});

export default EmptyState;
