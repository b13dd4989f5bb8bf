import React from 'react';
import { ScrollView } from 'react-native';
import { useBottomPadding } from '../Hooks/useBottomPadding';

/** The body of a screen whose content has a small, fixed length. */
function ScrollPage({ contentStyle, children }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useBottomPadding(), contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

export default ScrollPage;
