import React from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { sizes } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import InputBox from './InputBox';

/** Looks like an input and opens a picker. With `onClear`, a value can be removed. */
function PickerBox({
  label,
  text,
  placeholder,
  icon = 'chevron-down',
  hasError,
  onPress,
  onClear,
}) {
  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }
  const isClearable = Boolean(text && onClear);
  return (
    <InputBox hasError={hasError}>
      <Touchable
        label={`${label}, ${text ?? placeholder}`}
        onPress={openPicker}
        style={styles.target}
      >
        <AppText
          variant="input"
          color={text ? 'text' : 'textSecondary'}
          numberOfLines={1}
          style={styles.text}
        >
          {text ?? placeholder}
        </AppText>
        {!isClearable && (
          <View style={styles.icon}>
            <Icon name={icon} />
          </View>
        )}
      </Touchable>
      {isClearable && (
        <Touchable
          label={`Clear ${label.toLowerCase()}`}
          onPress={onClear}
          style={styles.clearButton}
        >
          <Icon name="close-circle" size={20} />
        </Touchable>
      )}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
  },
  text: { flex: 1 },
  icon: { paddingRight: 12 },
  clearButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default PickerBox;
