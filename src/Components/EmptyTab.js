import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { StyleSheet } from 'react-native';
import { useHasServices } from '../Hooks/useServices';
import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';
import ScrollPage from './ScrollPage';

/** A tab with nothing to show yet. It leads to a new service, or to the existing ones. */
function EmptyTab({ screenTitle, ...emptyStateProps }) {
  const navigation = useNavigation();
  const hasServices = useHasServices();
  return (
    <Screen isTab title={screenTitle}>
      <ScrollPage contentStyle={styles.content}>
        <EmptyState {...emptyStateProps}>
          {hasServices ? (
            <Button
              title="Go to your services"
              onPress={() => navigation.navigate('Home')}
            />
          ) : (
            <Button
              icon="plus"
              title="Add service"
              onPress={() => navigation.navigate('AddService')}
            />
          )}
        </EmptyState>
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});

export default EmptyTab;
