import React from 'react';
import { formatInteger } from '../Utils/text';
import CardSegment from './CardSegment';
import LinkButton from './LinkButton';

/** The last row of a card that lists only the first of `count` rows. */
function ShowAllRow({ count, isExpanded = false, onPress }) {
  return (
    <CardSegment isLast>
      <LinkButton
        title={isExpanded ? 'Show fewer' : `Show all ${formatInteger(count)}`}
        onPress={onPress}
      />
    </CardSegment>
  );
}

export default ShowAllRow;
