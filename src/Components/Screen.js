import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../context/ThemeContext';
import { MAX_FIXED_FONT_SCALE, sizes, spacing } from '../theme';
import AppText from './AppText';
import HeaderButton from './HeaderButton';
import HeaderShape from './HeaderShape';

/**
 * The header bar and the page under it. A tab has a large title; any other screen
 * has a back button. `hasPanel` says that a HeaderPanel continues the bar.
 */
function Screen({ title, isTab = false, hasPanel = false, actions, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        {hasPanel && <HeaderShape />}
        <View style={styles.bar}>
          {!isTab && (
            <HeaderButton
              icon="chevron-left"
              label="Back"
              onPress={() => navigation.goBack()}
            />
          )}
          <AppText
            role={title ? 'heading' : undefined}
            variant={isTab ? 'title' : 'heading'}
            color="onHeader"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            style={isTab ? styles.tabTitle : styles.stackTitle}
          >
            {title}
          </AppText>
          <View style={styles.actions}>{actions}</View>
        </View>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { overflow: 'hidden', backgroundColor: colors.header },
  bar: {
    height: sizes.headerBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  tabTitle: { flex: 1, marginLeft: spacing.xs },
  stackTitle: { flex: 1, textAlign: 'center' },
  actions: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
}));

export default Screen;
