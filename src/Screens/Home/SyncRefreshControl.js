import React from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useSyncNow } from '../../Hooks/useSync';

/** Pull-to-refresh. The scroll view can pass its own `style` and `children`. */
function SyncRefreshControl({ style, children }) {
  const { colors } = useTheme();
  const { isPending, start } = useSyncNow();
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={start}
      tintColor={colors.onHeader}
      style={[style, styles.control]}
    >
      {children}
    </RefreshControl>
  );
}

// Keeps the spinner above the header colour that fills the overscroll.
const styles = StyleSheet.create({ control: { zIndex: 1 } });

export default SyncRefreshControl;
