import React from 'react';
import { View } from 'react-native';
import AppText from '../Components/AppText';
import Icon from '../Components/Icon';
import Touchable from '../Components/Touchable';
import { createThemedStyles } from '../context/ThemeContext';
import { MAX_FIXED_FONT_SCALE, spacing } from '../theme';

const TAB_ICONS = {
  Home: { selected: 'view-dashboard', idle: 'view-dashboard-outline' },
  Calendar: { selected: 'calendar-month', idle: 'calendar-month-outline' },
  Keys: { selected: 'key', idle: 'key-outline' },
  Spending: { selected: 'chart-box', idle: 'chart-box-outline' },
  Settings: { selected: 'cog', idle: 'cog-outline' },
};

function TabBar({ state, navigation, insets }) {
  const styles = useStyles();

  function openTab({ key, name }) {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.xs) },
      ]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={route.name}
            aria-selected={isSelected}
            onPress={() => openTab(route)}
            style={styles.tab}
          >
            <Icon
              name={TAB_ICONS[route.name][isSelected ? 'selected' : 'idle']}
              size={24}
              color={color}
            />
            <AppText
              variant="tab"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
  },
}));

export default TabBar;
