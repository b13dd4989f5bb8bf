import React from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useBottomPadding } from '../Hooks/useBottomPadding';

/** A FlatList whose last rows stay clear of the keyboard and the home indicator. */
function VirtualList(listProps) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      style={styles.container}
    >
      <FlatList
        keyboardShouldPersistTaps="handled"
        initialNumToRender={12}
        windowSize={5}
        // Android's default of true detaches sticky headers and focused inputs.
        removeClippedSubviews={false}
        contentContainerStyle={useBottomPadding()}
        {...listProps}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });

export default VirtualList;
