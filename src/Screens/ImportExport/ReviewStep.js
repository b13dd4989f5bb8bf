import React from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../Components/AppText';
import Button from '../../Components/Button';
import { getSegmentPosition } from '../../Components/CardSegment';
import EmptyState from '../../Components/EmptyState';
import LinkButton from '../../Components/LinkButton';
import Screen from '../../Components/Screen';
import SectionHeader from '../../Components/SectionHeader';
import StickyFooter from '../../Components/StickyFooter';
import VirtualList from '../../Components/VirtualList';
import { useSelection } from '../../Hooks/useSelection';
import { spacing } from '../../theme';
import { formatCount, formatInteger } from '../../Utils/text';
import ProgressStep from './ProgressStep';
import ReviewRow from './ReviewRow';
import ReviewSummary from './ReviewSummary';

function ImportButton({ selectedItems, onImport }) {
  const count = selectedItems.length;
  const overwriteCount = selectedItems.reduce(
    (sum, item) => sum + item.overwriteCount,
    0,
  );
  return (
    <>
      {overwriteCount > 0 && (
        <AppText variant="captionStrong" color="warning" style={styles.warning}>
          Replaces {formatCount(overwriteCount, 'saved value')}. This can’t be
          undone.
        </AppText>
      )}
      <Button
        title={
          count > 0
            ? `Import ${formatCount(count, 'item')}`
            : 'Select what to import'
        }
        disabled={count === 0}
        onPress={() => onImport(selectedItems)}
      />
    </>
  );
}

function ReviewStep({ importFile, importSave, onClose }) {
  const { items, parsedFile } = importFile;
  const selection = useSelection(items);
  // Rendered here so that the selection outlives a save that a limit refuses.
  if (importSave.progress) {
    return (
      <ProgressStep
        title="Importing"
        progress={importSave.progress}
        onCancel={importSave.cancel}
      />
    );
  }
  const hasNewItems = items.some(item => item.isSelectable);

  const renderItem = ({ item, index }) => (
    <ReviewRow
      {...getSegmentPosition(index, items)}
      item={item}
      isKey={parsedFile.source === 'dotenv'}
      isSelected={selection.selectedIds.has(item.id)}
      onToggle={selection.toggleItem}
    />
  );

  const header = (
    <>
      <ReviewSummary importFile={importFile} />
      {items.length > 0 && (
        <SectionHeader
          title={
            hasNewItems
              ? `${formatInteger(items.length)} found`
              : 'Nothing new in this file'
          }
        >
          {selection.hasBulkItems && (
            <LinkButton
              title={selection.isAllSelected ? 'Select none' : 'Select all'}
              onPress={
                selection.isAllSelected
                  ? selection.selectNone
                  : selection.selectAll
              }
            />
          )}
        </SectionHeader>
      )}
    </>
  );

  return (
    <Screen title="Review">
      <VirtualList
        data={items}
        extraData={selection.selectedIds}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="file-alert-outline"
            tone="warning"
            title="Nothing could be read"
            message="Fix what is listed above, then import the file again."
          />
        }
      />
      <StickyFooter>
        {hasNewItems ? (
          <ImportButton
            selectedItems={selection.selectedItems}
            onImport={importSave.start}
          />
        ) : (
          <Button variant="tinted" title="Close" onPress={onClose} />
        )}
      </StickyFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  warning: { marginBottom: spacing.sm, textAlign: 'center' },
});

export default ReviewStep;
