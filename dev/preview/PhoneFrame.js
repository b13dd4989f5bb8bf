import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import React from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

const STATUS_ICONS = ['signal', 'wifi', 'battery'];
const TALL_PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const SHORT_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const MIN_TALL_PHONE_HEIGHT = 700;

/** Supplies the insets and the status bar of a phone as tall as the page. */
function PhoneFrame({ children }) {
  const insets =
    document.body.clientHeight >= MIN_TALL_PHONE_HEIGHT
      ? TALL_PHONE_INSETS
      : SHORT_PHONE_INSETS;
  return (
    <SafeAreaInsetsContext.Provider value={insets}>
      {children}
      <div id="status-bar" aria-hidden style={{ height: insets.top }}>
        <span>9:41</span>
        <span>
          {STATUS_ICONS.map(name => (
            <MaterialDesignIcons
              key={name}
              name={name}
              size={16}
              color="white"
            />
          ))}
        </span>
      </div>
    </SafeAreaInsetsContext.Provider>
  );
}

export default PhoneFrame;
