import React from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../context/ThemeContext';
import { spacing } from '../theme';
import AppMark from './AppMark';
import AppText from './AppText';
import HeaderShape from './HeaderShape';

/** An opaque full-screen page with the app's mark. `children` are its buttons. */
function BrandPage({ title = 'Renewkey', message, testID, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top + spacing.xl,
    paddingBottom: insets.bottom + spacing.xl,
  };
  return (
    <View style={[StyleSheet.absoluteFill, styles.page]} testID={testID}>
      <HeaderShape />
      <ScrollView
        contentContainerStyle={[styles.content, safeArea]}
        alwaysBounceVertical={false}
      >
        <View style={styles.center}>
          <AppMark />
          <AppText
            role="heading"
            variant="title"
            color="onHeader"
            style={styles.title}
          >
            {title}
          </AppText>
          <AppText color="onHeaderSecondary" style={styles.message}>
            {message}
          </AppText>
        </View>
        <View style={styles.actions}>{children}</View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: { overflow: 'hidden', backgroundColor: colors.header },
  content: { flexGrow: 1, paddingHorizontal: spacing.xl },
  center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  title: { marginTop: 28, fontSize: 30, lineHeight: 42, textAlign: 'center' },
  message: {
    minHeight: 66,
    marginTop: spacing.sm,
    marginBottom: spacing.lg,
    fontSize: 15,
    lineHeight: 22,
    textAlign: 'center',
  },
  actions: { minHeight: 52, gap: spacing.md },
}));

export default BrandPage;
