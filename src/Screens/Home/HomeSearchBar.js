import React from 'react';
import { View } from 'react-native';
import LinkButton from '../../Components/LinkButton';
import SearchField from '../../Components/SearchField';
import { createThemedStyles } from '../../context/ThemeContext';
import { spacing } from '../../theme';

function HomeSearchBar({ search, isSearching, onStart, onCancel }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <SearchField
        label="Search services"
        value={search.text}
        onChangeText={search.setText}
        onFocus={onStart}
        style={styles.field}
      />
      {isSearching && (
        <LinkButton title="Cancel" label="Cancel search" onPress={onCancel} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    backgroundColor: colors.background,
  },
  field: { flex: 1 },
}));

export default HomeSearchBar;
