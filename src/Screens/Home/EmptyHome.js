import { useNavigation } from '@react-navigation/native';
import React from 'react';
import Button from '../../Components/Button';
import EmptyState from '../../Components/EmptyState';
import ScrollPage from '../../Components/ScrollPage';
import CardsIllustration from './CardsIllustration';
import MonthlyTotals from './MonthlyTotals';

function EmptyHome() {
  const navigation = useNavigation();
  return (
    <ScrollPage>
      <MonthlyTotals />
      <EmptyState
        illustration={<CardsIllustration />}
        title="No services yet"
        message="Keep each service’s plan, renewal date, keys and sign-ins on one card."
      >
        <Button
          icon="plus"
          title="Add service"
          onPress={() => navigation.navigate('AddService')}
        />
        <Button
          variant="plain"
          title="Import from a file"
          onPress={() => navigation.navigate('ImportExport')}
        />
      </EmptyState>
    </ScrollPage>
  );
}

export default EmptyHome;
