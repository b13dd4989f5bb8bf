import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import React, { memo, useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useReducedMotion } from '../Hooks/useReducedMotion';
import { useReminderPress } from '../Hooks/useReminders';
import AboutScreen from '../Screens/About/AboutScreen';
import AddServiceScreen from '../Screens/AddService/AddServiceScreen';
import CardDetailScreen from '../Screens/CardDetail/CardDetailScreen';
import EditAccountScreen from '../Screens/EditAccount/EditAccountScreen';
import EditCardScreen from '../Screens/EditCard/EditCardScreen';
import EditKeyScreen from '../Screens/EditKey/EditKeyScreen';
import ImportExportScreen from '../Screens/ImportExport/ImportExportScreen';
import LicensesScreen from '../Screens/Licenses/LicensesScreen';
import TabNavigator from './TabNavigator';

const Stack = createStackNavigator();

function ReminderLink({ navigationRef, isReady }) {
  const openReminder = useCallback(
    serviceId =>
      serviceId
        ? navigationRef.navigate('CardDetail', { serviceId })
        : navigationRef.dispatch(
            StackActions.popTo('Tabs', { screen: 'Home' }),
          ),
    [navigationRef],
  );
  useReminderPress(isReady, openReminder);
  return null;
}

function RootNavigator() {
  const { colors, scheme } = useTheme();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, scheme],
  );
  const screenOptions = {
    headerShown: false,
    cardStyle: styles.card,
    ...(isMotionReduced && { animation: 'none' }),
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="AddService" component={AddServiceScreen} />
        <Stack.Screen name="CardDetail" component={CardDetailScreen} />
        <Stack.Screen name="EditCard" component={EditCardScreen} />
        <Stack.Screen name="EditKey" component={EditKeyScreen} />
        <Stack.Screen name="EditAccount" component={EditAccountScreen} />
        <Stack.Screen name="ImportExport" component={ImportExportScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
      <ReminderLink navigationRef={navigationRef} isReady={isReady} />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });

export default memo(RootNavigator);
