import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../src/Components/AppText';
import AppTextInput from '../../src/Components/AppTextInput';
import InputBox from '../../src/Components/Form/InputBox';
import { getMonthIndex, isValidDate } from '../../src/Domain/dates';
import FakeMonthGrid from './FakeMonthGrid';

/** Stands in for the inline iOS calendar. A date can also be typed. */
function FakeDatePicker({ value, onChange }) {
  const [text, setText] = useState(value);
  const [monthIndex, setMonthIndex] = useState(getMonthIndex(value));

  function changeText(nextText) {
    setText(nextText);
    if (isValidDate(nextText)) {
      setMonthIndex(getMonthIndex(nextText));
      onChange(nextText);
    }
  }

  return (
    <View style={styles.picker}>
      <FakeMonthGrid
        monthIndex={monthIndex}
        value={value}
        onChangeMonth={setMonthIndex}
        onSelect={changeText}
      />
      <AppText variant="label">Or type it</AppText>
      <InputBox>
        <AppTextInput
          aria-label="Date as YYYY-MM-DD"
          value={text}
          onChangeText={changeText}
        />
      </InputBox>
    </View>
  );
}

FakeDatePicker.isDialog = false;

const styles = StyleSheet.create({
  picker: { alignSelf: 'stretch', gap: 6, paddingHorizontal: 20 },
});

export default FakeDatePicker;
