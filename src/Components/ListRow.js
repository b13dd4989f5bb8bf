import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../Hooks/useIsLargeText';
import { sizes, spacing } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

/**
 * `value` and `valueCaption` are the right-hand column. `trailing` is part of the
 * pressable area, `actions` are controls beside it, and `footer` goes under the subtitle.
 * `subtitleLabel` replaces the subtitle for screen readers.
 */
function ListRow({
  leading,
  title,
  subtitle,
  subtitleLabel,
  value,
  valueCaption,
  isUrgent = false,
  footer,
  trailing,
  actions,
  label = [title, subtitle, value, valueCaption].filter(Boolean).join(', '),
  onPress,
  ...touchableProps
}) {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {leading}
      <View style={[styles.columns, isLargeText && styles.stackedColumns]}>
        <View style={!isLargeText && styles.mainColumn}>
          <AppText variant="strong" numberOfLines={2}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText
              accessibilityLabel={subtitleLabel}
              variant={isUrgent ? 'captionStrong' : 'caption'}
              color={isUrgent ? 'error' : 'textSecondary'}
              numberOfLines={2}
            >
              {subtitle}
            </AppText>
          )}
          {footer}
        </View>
        {Boolean(value || valueCaption) && (
          <View style={!isLargeText && styles.valueColumn}>
            {Boolean(value) && (
              <AppText variant="strong" color={isUrgent ? 'error' : 'text'}>
                {value}
              </AppText>
            )}
            {Boolean(valueCaption) && (
              <AppText variant="caption" color="textSecondary">
                {valueCaption}
              </AppText>
            )}
          </View>
        )}
      </View>
      {trailing}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          label={label}
          onPress={onPress}
          style={styles.content}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: sizes.row - 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 11,
  },
  columns: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  stackedColumns: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  mainColumn: { flex: 1 },
  valueColumn: { maxWidth: '55%', alignItems: 'flex-end' },
  actions: {
    flexDirection: 'row',
    gap: 2,
    marginLeft: spacing.xs,
    marginRight: -2,
  },
});

export default ListRow;
