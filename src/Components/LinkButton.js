import React from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

function LinkButton({
  title,
  label = title,
  icon,
  color = 'primary',
  onPress,
}) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.link}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="bodyStrong" color={color} style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});

export default LinkButton;
