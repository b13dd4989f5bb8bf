import React, { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import Notice from '../../Components/Notice';
import Sheet from '../../Components/Sheet';
import { describeReview, getRowNoun } from '../../Domain/import/importText';
import { spacing } from '../../theme';
import { formatCount } from '../../Utils/text';

function RowErrorSheet({ rowErrors, rowNoun, onClose }) {
  const renderItem = ({ item }) => (
    <View style={styles.rowError}>
      <AppText variant="strong">
        {rowNoun} {item.rowNumber}
      </AppText>
      <AppText color="textSecondary">{item.message}</AppText>
    </View>
  );
  return (
    <Sheet title="Left out" onClose={onClose}>
      <FlatList
        data={rowErrors}
        keyExtractor={error => String(error.rowNumber)}
        renderItem={renderItem}
      />
    </Sheet>
  );
}

/** What the file is, and what of it is left out. */
function ReviewSummary({ importFile }) {
  const { file, parsedFile, targetCard, askAgain } = importFile;
  const { rowErrors, ignoredColumns } = parsedFile;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rowNoun = getRowNoun(parsedFile);
  const [firstError] = rowErrors;
  return (
    <View style={styles.summary}>
      <Notice
        tone="primary"
        icon="file-document-outline"
        title={file.isPasted ? 'Pasted text' : file.fileName}
        message={describeReview(parsedFile, targetCard)}
        action={
          askAgain && {
            title: 'Change',
            label: targetCard ? 'Change card' : 'Change answers',
            onPress: askAgain,
          }
        }
      />
      {firstError && (
        <Notice
          icon="alert-outline"
          title={`${formatCount(rowErrors.length, rowNoun.toLowerCase())} left out`}
          message={`${rowNoun} ${firstError.rowNumber}: ${firstError.message}`}
          action={
            rowErrors.length > 1 && {
              title: 'Show all',
              onPress: () => setIsSheetOpen(true),
            }
          }
        />
      )}
      {ignoredColumns.length > 0 && (
        <Notice
          tone="neutral"
          icon="table-column-remove"
          message={`Columns not imported: ${ignoredColumns.join(', ')}`}
        />
      )}
      {isSheetOpen && (
        <RowErrorSheet
          rowErrors={rowErrors}
          rowNoun={rowNoun}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginTop: spacing.lg,
  },
  rowError: { paddingVertical: spacing.sm, paddingHorizontal: spacing.xl },
});

export default ReviewSummary;
