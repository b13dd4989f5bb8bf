import React from 'react';
import CardSegment, { getSegmentPosition } from '../../Components/CardSegment';
import ListRow from '../../Components/ListRow';
import SectionHeader from '../../Components/SectionHeader';
import { formatDate } from '../../Domain/dates';
import { describePrice, formatMoney } from '../../Domain/money';
import { getPriceChanges } from '../../Domain/priceHistory';

function formatDifference(amount, currency) {
  return `${amount < 0 ? '−' : '+'}${formatMoney(Math.abs(amount), currency)}`;
}

function PriceChanges({ service }) {
  const changes = getPriceChanges(service);
  if (changes.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Price changes" />
      {changes.map(({ date, oldTerms, newTerms, yearlyDifference }, index) => (
        <CardSegment key={index} {...getSegmentPosition(index, changes)}>
          <ListRow
            title={describePrice(newTerms)}
            subtitle={`Was ${describePrice(oldTerms)} until ${formatDate(date)}`}
            value={
              yearlyDifference !== null &&
              formatDifference(yearlyDifference, newTerms.currency)
            }
            valueCaption={yearlyDifference !== null && 'a year'}
          />
        </CardSegment>
      ))}
    </>
  );
}

export default PriceChanges;
