import 'react-native-get-random-values';
import React from 'react';
import { AppRegistry } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import App from './App';
import { name as appName } from './app.json';
import { appLifecycle } from './src/Api/appLifecycle';
import { biometrics } from './src/Api/biometrics';
import { clipboard } from './src/Api/clipboard';
import DatePicker from './src/Api/DatePicker';
import { files } from './src/Api/files';
import { keychain } from './src/Api/keychain';
import { nativeTheme } from './src/Api/nativeTheme';
import { createNotifications } from './src/Api/notifications';
import { screenCapture } from './src/Api/screenCapture';
import { storage } from './src/Api/storage';
import { createSyncStore } from './src/Api/syncStore';

const adapters = {
  storage,
  keychain,
  biometrics,
  clipboard,
  screenCapture,
  notifications: createNotifications(),
  syncStore: createSyncStore(),
  files,
  appLifecycle,
  nativeTheme,
  DatePicker,
};

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App adapters={adapters} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
