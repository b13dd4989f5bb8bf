import React, { useState } from 'react';
import Badge from '../../Components/Badge';
import NavigationRow from '../../Components/NavigationRow';
import SyncSheet from '../../Components/SyncSheet';
import { SYNC_BADGES } from '../../Constants/syncBadges';
import { summarizeSync } from '../../Domain/syncText';
import { useSyncDetails } from '../../Hooks/useSync';
import { useToday } from '../../Hooks/useToday';

function SyncRow() {
  const details = useSyncDetails();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { text, tone } = SYNC_BADGES[details.status];
  const subtitle = summarizeSync(details, useToday());
  return (
    <>
      <NavigationRow
        isFirst
        icon="cloud-outline"
        title="Sync"
        subtitle={subtitle}
        label={`Sync, ${text}, ${subtitle}`}
        trailing={<Badge text={text} tone={tone} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SyncSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export default SyncRow;
