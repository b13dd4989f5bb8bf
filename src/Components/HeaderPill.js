import React from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../context/ThemeContext';
import { MAX_FIXED_FONT_SCALE, radius, sizes, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

function HeaderPill({ title, label = title, icon, onPress }) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.target}>
      <View style={styles.pill}>
        {icon && <Icon name={icon} size={14} color="onHeader" />}
        <AppText
          variant="captionStrong"
          color="onHeader"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {title}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.headerPill,
  },
}));

export default HeaderPill;
