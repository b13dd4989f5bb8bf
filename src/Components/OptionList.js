import React from 'react';
import { FlatList, View } from 'react-native';
import { createThemedStyles } from '../context/ThemeContext';
import { radius, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** The body of a sheet that picks one of `options`, `[{ value, label, detail }]`. */
function OptionList({ label, options, value, onSelect, ...listProps }) {
  const styles = useStyles();

  function renderOption({ item }) {
    const isSelected = item.value === value;
    return (
      <Touchable
        role="radio"
        label={item.detail ? `${item.label}, ${item.detail}` : item.label}
        aria-checked={isSelected}
        onPress={() => onSelect(item.value)}
        style={[styles.option, isSelected && styles.selectedOption]}
      >
        <View style={styles.texts}>
          <AppText
            variant={isSelected || item.detail ? 'strong' : 'input'}
            color={isSelected ? 'primary' : 'text'}
          >
            {item.label}
          </AppText>
          {Boolean(item.detail) && (
            <AppText color="textSecondary">{item.detail}</AppText>
          )}
        </View>
        {isSelected && <Icon name="check" color="primary" />}
      </Touchable>
    );
  }

  return (
    <FlatList
      role="radiogroup"
      aria-label={label}
      data={options}
      keyExtractor={option => option.label}
      renderItem={renderOption}
      initialNumToRender={24}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
  },
  selectedOption: { backgroundColor: colors.primaryTint },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
}));

export default OptionList;
