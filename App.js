import React from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';
import ErrorBoundary from './src/Components/ErrorBoundary';
import NotificationPrompt from './src/Components/NotificationPrompt';
import Toast from './src/Components/Toast';
import { AdapterContext } from './src/context/AdapterContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { ToastProvider } from './src/context/ToastContext';
import { useAppStore } from './src/Hooks/useAppStore';
import { useAppearance } from './src/Hooks/useSettings';
import RootNavigator from './src/Navigations/RootNavigator';
import LockGate from './src/Screens/Lock/LockGate';
import RecoveryScreen from './src/Screens/Recovery/RecoveryScreen';

function AppContent() {
  return (
    <ThemeProvider appearance={useAppearance()}>
      <ToastProvider>
        <LockGate>
          <RootNavigator />
          <NotificationPrompt />
          <Toast />
        </LockGate>
      </ToastProvider>
    </ThemeProvider>
  );
}

/**
 * `adapters` are the device services: real ones from index.js, fakes from dev/.
 * The entry point also provides the safe area.
 */
function App({ adapters }) {
  const { store, ...loadState } = useAppStore(adapters);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <KeyboardProvider>
        <AdapterContext.Provider value={adapters}>
          <ThemeProvider appearance="system">
            <ErrorBoundary>
              {store ? (
                <Provider store={store}>
                  <AppContent />
                </Provider>
              ) : (
                <RecoveryScreen {...loadState} />
              )}
            </ErrorBoundary>
          </ThemeProvider>
        </AdapterContext.Provider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

export default App;
