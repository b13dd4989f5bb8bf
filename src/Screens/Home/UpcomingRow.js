import React, { memo } from 'react';
import CardSegment from '../../Components/CardSegment';
import ServiceRow from '../../Components/ServiceRow';
import { formatShortDate } from '../../Domain/dates';
import { formatMoney } from '../../Domain/money';
import { getCancelByDate, isTrialEnd } from '../../Domain/renewal';
import {
  describeRenewalDate,
  describeRenewalMode,
} from '../../Domain/renewalText';
import { useToday } from '../../Hooks/useToday';

function getCaption(service, date, today) {
  const cancelByDate = getCancelByDate(service, date);
  if (isTrialEnd(service, date) && service.price) {
    return 'First charge';
  }
  return cancelByDate && cancelByDate >= today
    ? `Cancel by ${formatShortDate(cancelByDate)}`
    : describeRenewalMode(service);
}

function UpcomingRow({ service, date, isFirst, isLast }) {
  const today = useToday();
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ServiceRow
        service={service}
        subtitle={describeRenewalDate(service, date, today)}
        value={
          service.price !== null && formatMoney(service.price, service.currency)
        }
        valueCaption={getCaption(service, date, today)}
        isUrgent={date < today}
      />
    </CardSegment>
  );
}

export default memo(UpcomingRow);
