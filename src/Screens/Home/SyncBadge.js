import React, { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import HeaderButton from '../../Components/HeaderButton';
import HeaderPill from '../../Components/HeaderPill';
import SyncSheet from '../../Components/SyncSheet';
import { SYNC_BADGES } from '../../Constants/syncBadges';
import { useSyncStatus } from '../../Hooks/useSync';
import { MAX_FIXED_FONT_SCALE } from '../../theme';

// The window width that holds the title, the longest badge and the add button at a font scale of 1.
const MIN_PILL_WINDOW_WIDTH = 300;

function SyncBadge() {
  const { text, icon } = SYNC_BADGES[useSyncStatus()];
  const { width, fontScale } = useWindowDimensions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isTextShown =
    width >= MIN_PILL_WINDOW_WIDTH * Math.min(fontScale, MAX_FIXED_FONT_SCALE);
  const controlProps = {
    icon,
    label: `Sync status, ${text}`,
    onPress: () => setIsSheetOpen(true),
  };
  return (
    <>
      {isTextShown ? (
        <HeaderPill title={text} {...controlProps} />
      ) : (
        <HeaderButton {...controlProps} />
      )}
      {isSheetOpen && <SyncSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export default SyncBadge;
