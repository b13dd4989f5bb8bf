import React from 'react';
import HeaderButton from '../../Components/HeaderButton';
import Screen from '../../Components/Screen';
import { useHasServices } from '../../Hooks/useServices';
import { useIsSyncSupported } from '../../Hooks/useSync';
import EmptyHome from './EmptyHome';
import ServiceList from './ServiceList';
import SyncBadge from './SyncBadge';
import SyncRefreshControl from './SyncRefreshControl';

function HomeScreen({ navigation }) {
  const hasServices = useHasServices();
  const refreshControl = useIsSyncSupported() ? (
    <SyncRefreshControl />
  ) : undefined;
  const actions = (
    <>
      <SyncBadge />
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
      {hasServices ? (
        <ServiceList refreshControl={refreshControl} />
      ) : (
        <EmptyHome />
      )}
    </Screen>
  );
}

export default HomeScreen;
