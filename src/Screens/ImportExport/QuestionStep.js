import React, { useState } from 'react';
import { getSegmentPosition } from '../../Components/CardSegment';
import CurrencySheet from '../../Components/CurrencySheet';
import EmptyState from '../../Components/EmptyState';
import NavigationRow from '../../Components/NavigationRow';
import Screen from '../../Components/Screen';
import ScrollPage from '../../Components/ScrollPage';

function QuestionStep({ question, onAnswer }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rows = question.options.map(({ value, label, detail }) => ({
    title: label,
    subtitle: detail,
    onPress: () => onAnswer(value),
  }));
  if (question.isCurrency) {
    rows.push({
      title: 'Another currency',
      onPress: () => setIsSheetOpen(true),
    });
  }
  return (
    <Screen title="Import">
      <ScrollPage>
        <EmptyState
          icon="help"
          title={question.title}
          message={question.message}
        />
        {rows.map((row, index) => (
          <NavigationRow
            key={row.title}
            {...getSegmentPosition(index, rows)}
            {...row}
          />
        ))}
      </ScrollPage>
      {isSheetOpen && (
        <CurrencySheet
          onSelect={onAnswer}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

export default QuestionStep;
