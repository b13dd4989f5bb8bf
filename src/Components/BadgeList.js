import React from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import Badge from './Badge';

/** `badges` holds the props of each Badge. */
function BadgeList({ badges }) {
  if (badges.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      {badges.map(badge => (
        <Badge key={badge.text} {...badge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});

export default BadgeList;
