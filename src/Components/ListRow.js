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
  const lineStyle = !isLargeText && styles.line;
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={lineStyle}>
          {/* A single word, such as an email address, is cut rather than broken. */}
          <AppText
            variant="strong"
            numberOfLines={isLargeText || /\s/.test(title) ? 2 : 1}
            style={styles.mainText}
          >
            {title}
          </AppText>
          {Boolean(value) && (
            <AppText variant="strong" color={isUrgent ? 'error' : 'text'}>
              {value}
            </AppText>
          )}
        </View>
        <View style={lineStyle}>
          {Boolean(subtitle) && (
            <AppText
              accessibilityLabel={subtitleLabel}
              variant={isUrgent ? 'captionStrong' : 'caption'}
              color={isUrgent ? 'error' : 'textSecondary'}
              numberOfLines={isLargeText ? undefined : 2}
              style={styles.mainText}
            >
              {subtitle}
            </AppText>
          )}
          {Boolean(valueCaption) && (
            <AppText variant="caption" color="textSecondary">
              {valueCaption}
            </AppText>
          )}
        </View>
        {footer}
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
  texts: { flex: 1 },
  line: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  mainText: { flexShrink: 1 },
  actions: {
    flexDirection: 'row',
    gap: 2,
    marginLeft: spacing.xs,
    marginRight: -2,
  },
});

export default ListRow;
