import React from 'react';
import Badge from '../../Components/Badge';
import SectionHeader from '../../Components/SectionHeader';
import ShowAllRow from '../../Components/ShowAllRow';
import { formatInteger } from '../../Utils/text';
import CredentialRow from './CredentialRow';

const MAX_ROW_COUNT = 3;

function AttentionPreview({ entries, onShowAll }) {
  const hasMore = entries.length > MAX_ROW_COUNT;
  return (
    <>
      <SectionHeader title="Needs attention">
        <Badge tone="warning" text={formatInteger(entries.length)} />
      </SectionHeader>
      {entries.slice(0, MAX_ROW_COUNT).map((entry, index) => (
        <CredentialRow
          key={entry.id}
          entry={entry}
          isFirst={index === 0}
          isLast={!hasMore && index === entries.length - 1}
        />
      ))}
      {hasMore && <ShowAllRow count={entries.length} onPress={onShowAll} />}
    </>
  );
}

export default AttentionPreview;
