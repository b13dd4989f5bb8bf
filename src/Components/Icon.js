import { createIconSet } from '@react-native-vector-icons/common';
import React from 'react';
import glyphs from '../assets/generated/glyphs.json';
import { useTheme } from '../context/ThemeContext';

// The font comes from the material-design-icons package, whose own component bundles all 7,000 names.
const MaterialDesignIcon = createIconSet(glyphs, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

/**
 * Decorative: the control or text beside it carries the label. Write `name` as a
 * whole string literal, which is how `npm run generate` finds it.
 */
function Icon({ name, size = 22, color = 'textSecondary' }) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcon
      name={name}
      size={size}
      color={colors[color]}
      aria-hidden
    />
  );
}

export default Icon;
