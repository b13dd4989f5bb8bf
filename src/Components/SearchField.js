import React from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../context/ThemeContext';
import { radius, sizes, spacing } from '../theme';
import AppTextInput from './AppTextInput';
import Icon from './Icon';
import Touchable from './Touchable';

function SearchField({ label, value, onChangeText, onFocus, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, style]}>
      <Icon name="magnify" />
      <AppTextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={onFocus}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <Touchable
          label="Clear search"
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        >
          <Icon name="close-circle" size={18} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
  input: { fontSize: 14 },
  clearButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

export default SearchField;
