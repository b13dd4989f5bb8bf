import React from 'react';
import { StyleSheet } from 'react-native';
import Screen from '../../Components/Screen';
import ScrollPage from '../../Components/ScrollPage';

function CenteredPage({ footer, children }) {
  return (
    <Screen title="Import">
      <ScrollPage contentStyle={styles.content}>{children}</ScrollPage>
      {footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});

export default CenteredPage;
