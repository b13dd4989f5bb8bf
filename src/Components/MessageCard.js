import React from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import AppText from './AppText';
import Card from './Card';
import IconCircle from './IconCircle';

/** Stands in for the rows of a section that has none. */
function MessageCard({ icon, tone = 'neutral', message }) {
  return (
    <Card style={styles.card}>
      <IconCircle icon={icon} tone={tone} />
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  message: { flex: 1 },
});

export default MessageCard;
