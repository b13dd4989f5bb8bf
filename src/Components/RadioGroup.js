import React from 'react';
import { View } from 'react-native';
import Touchable from './Touchable';

/** One choice among `options`, `[{ value, label }]`, each drawn by `renderOption(label, isSelected)`. */
function RadioGroup({
  label,
  options,
  value,
  onChange,
  renderOption,
  style,
  optionStyle,
}) {
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {options.map(option => (
        <Touchable
          key={option.label}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={optionStyle}
        >
          {renderOption(option.label, option.value === value)}
        </Touchable>
      ))}
    </View>
  );
}

export default RadioGroup;
