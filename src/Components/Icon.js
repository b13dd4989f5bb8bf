import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import React from 'react';
import { useTheme } from '../context/ThemeContext';

/** Decorative: the control or text beside it carries the label. */
function Icon({ name, size = 22, color = 'textSecondary' }) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      aria-hidden
    />
  );
}

export default Icon;
