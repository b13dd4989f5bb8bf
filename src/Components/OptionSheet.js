import React, { useRef } from 'react';
import OptionList from './OptionList';
import Sheet from './Sheet';

const LEADING_ROW_COUNT = 3;

/** Picks one of a few dozen `options` at most. */
function OptionSheet({ title, options, value, onSelect, onClose }) {
  const list = useRef(null);

  // Every row has the same height, and all of them are rendered at once.
  function scrollToSelection(_width, contentHeight) {
    const index =
      options.findIndex(option => option.value === value) - LEADING_ROW_COUNT;
    list.current.scrollToOffset({
      offset: Math.max(0, (contentHeight * index) / options.length),
      animated: false,
    });
  }

  function selectOption(selectedValue) {
    onClose();
    onSelect(selectedValue);
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList
        ref={list}
        label={title}
        initialNumToRender={options.length}
        onContentSizeChange={scrollToSelection}
        options={options}
        value={value}
        onSelect={selectOption}
      />
    </Sheet>
  );
}

export default OptionSheet;
