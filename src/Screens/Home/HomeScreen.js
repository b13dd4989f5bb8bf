import React from 'react';
import HeaderButton from '../../Components/HeaderButton';
import Screen from '../../Components/Screen';
import { useHasServices } from '../../Hooks/useServices';
import EmptyHome from './EmptyHome';
import ServiceList from './ServiceList';

function HomeScreen({ navigation }) {
  const hasServices = useHasServices();
  const actions = (
    <>
      {hasServices && (
        <HeaderButton
          icon="plus"
          tone="headerAccent"
          label="Add service"
          onPress={() => navigation.navigate('AddService')}
        />
      )}
    </>
  );
  return (
    <Screen isTab hasPanel title="Renewkey" actions={actions}>
      {hasServices ? <ServiceList /> : <EmptyHome />}
    </Screen>
  );
}

export default HomeScreen;
