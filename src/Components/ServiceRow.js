import React from 'react';
import { useOpenCard } from '../Hooks/useOpenCard';
import ListRow from './ListRow';
import ServiceIcon from './ServiceIcon';

/** A ListRow with the icon of `service` that opens its card, after calling `onOpen`. */
function ServiceRow({ service, onOpen, ...rowProps }) {
  const openCard = useOpenCard();

  function handlePress() {
    onOpen?.();
    openCard(service.id);
  }

  return (
    <ListRow
      leading={
        <ServiceIcon name={service.name} catalogId={service.catalogId} />
      }
      title={service.name}
      onPress={handlePress}
      {...rowProps}
    />
  );
}

export default ServiceRow;
