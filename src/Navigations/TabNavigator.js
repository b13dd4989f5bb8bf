import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import React from 'react';
import CalendarScreen from '../Screens/Calendar/CalendarScreen';
import HomeScreen from '../Screens/Home/HomeScreen';
import KeysScreen from '../Screens/Keys/KeysScreen';
import SettingsScreen from '../Screens/Settings/SettingsScreen';
import SpendingScreen from '../Screens/Spending/SpendingScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Keys" component={KeysScreen} />
      <Tab.Screen name="Spending" component={SpendingScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export default TabNavigator;
