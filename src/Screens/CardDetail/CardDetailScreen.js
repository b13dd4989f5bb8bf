import React, { useState } from 'react';
import Button from '../../Components/Button';
import EmptyState from '../../Components/EmptyState';
import HeaderButton from '../../Components/HeaderButton';
import Screen from '../../Components/Screen';
import { useCaptureBlock } from '../../Hooks/useCaptureBlock';
import { useService } from '../../Hooks/useCard';
import CardContent from './CardContent';

// The offset at which the name in the summary has scrolled out of view.
const TITLE_SCROLL_OFFSET = 24;

function CardDetailScreen({ navigation, route }) {
  useCaptureBlock();
  const { serviceId } = route.params;
  const service = useService(serviceId);
  const [isScrolled, setIsScrolled] = useState(false);

  if (!service) {
    return (
      <Screen>
        <EmptyState
          icon="trash-can-outline"
          title="This card was deleted"
          message="Its keys and accounts went with it."
        >
          <Button
            variant="tinted"
            title="Go back"
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      hasPanel={!isScrolled}
      title={isScrolled ? service.name : ''}
      actions={
        <HeaderButton
          icon="pencil-outline"
          label="Edit card"
          onPress={() => navigation.navigate('EditCard', { serviceId })}
        />
      }
    >
      <CardContent
        key={serviceId}
        service={service}
        onScroll={event =>
          setIsScrolled(event.nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
        }
      />
    </Screen>
  );
}

export default CardDetailScreen;
