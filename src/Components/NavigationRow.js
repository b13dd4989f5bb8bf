import React from 'react';
import CardSegment from './CardSegment';
import Icon from './Icon';
import IconCircle from './IconCircle';
import ListRow from './ListRow';

/** A card row with an icon and a chevron, which opens a screen or a sheet. */
function NavigationRow({ icon, tone, isFirst, isLast, ...rowProps }) {
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        leading={icon && <IconCircle icon={icon} tone={tone} />}
        trailing={<Icon name="chevron-right" />}
        {...rowProps}
      />
    </CardSegment>
  );
}

export default NavigationRow;
