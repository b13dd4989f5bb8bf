import React, { memo } from 'react';
import CardSegment from '../../Components/CardSegment';
import ServiceRow from '../../Components/ServiceRow';
import { CATEGORY_LABELS } from '../../Constants/labels';
import { formatDate } from '../../Domain/dates';
import { describeMonthlyCost } from '../../Domain/money';
import { getNextRenewalDate, isTrialEnd } from '../../Domain/renewal';
import { useCredentialCounts } from '../../Hooks/useServices';
import { useToday } from '../../Hooks/useToday';
import { formatCount, joinParts } from '../../Utils/text';

const formatUnbrokenCount = (count, noun) =>
  formatCount(count, noun).replace(' ', '\u00A0');

function ServiceSummaryRow({ service, showsRenewal, isFirst, isLast }) {
  const today = useToday();
  const { keyCount, accountCount } = useCredentialCounts(service.id);
  const renewalDate =
    service.status === 'active' ? getNextRenewalDate(service, today) : null;
  const isTrial = isTrialEnd(service, renewalDate);
  const details =
    renewalDate && (showsRenewal || isTrial)
      ? `${isTrial ? 'Trial ends' : 'Renews'} ${formatDate(renewalDate)}`
      : joinParts([
          service.plan,
          keyCount > 0 && formatUnbrokenCount(keyCount, 'key'),
          accountCount > 0 && formatUnbrokenCount(accountCount, 'account'),
        ]);
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ServiceRow
        service={service}
        subtitle={details || CATEGORY_LABELS[service.category]}
        {...describeMonthlyCost(service)}
      />
    </CardSegment>
  );
}

export default memo(ServiceSummaryRow);
