import React from 'react';
import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: it has a role, a `label` and a pressed state. */
function Touchable({
  label,
  role = 'button',
  style,
  disabled,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, (pressed || disabled) && styles.dimmed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.6 } });

export default Touchable;
