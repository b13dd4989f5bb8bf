import React from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import AppText from './AppText';

/** `children` go at the right: a count, a caption or a LinkButton. */
function SectionHeader({ title, children }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.sm,
    marginHorizontal: spacing.lg + spacing.xs,
  },
  title: { flexShrink: 1 },
});

export default SectionHeader;
