import React, { memo } from 'react';
import AppText from '../../Components/AppText';
import BadgeList from '../../Components/BadgeList';
import CardSegment from '../../Components/CardSegment';
import Checkbox from '../../Components/Checkbox';
import IconCircle from '../../Components/IconCircle';
import ListRow from '../../Components/ListRow';
import ServiceIcon from '../../Components/ServiceIcon';
import { SECRET_MASK } from '../../Constants/labels';

function ReviewRow({ item, isKey, isSelected, isFirst, isLast, onToggle }) {
  const { id, card, title, subtitle, badges, hasSecret, isSelectable } = item;
  const footer = (
    <>
      {hasSecret && (
        <AppText aria-hidden variant="mono" color="textSecondary">
          {SECRET_MASK}
        </AppText>
      )}
      <BadgeList badges={badges} />
    </>
  );
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        label={[title, subtitle, ...badges.map(badge => badge.text)]
          .filter(Boolean)
          .join(', ')}
        leading={
          isKey ? (
            <IconCircle icon="key-outline" />
          ) : (
            <ServiceIcon name={card.name} catalogId={card.catalogId} />
          )
        }
        title={title}
        subtitle={subtitle}
        footer={footer}
        trailing={isSelectable && <Checkbox isChecked={isSelected} />}
        onPress={isSelectable ? () => onToggle(id) : undefined}
      />
    </CardSegment>
  );
}

export default memo(ReviewRow);
