import React from 'react';
import OptionList from './OptionList';
import Sheet from './Sheet';

function OptionSheet({ title, options, value, onSelect, onClose }) {
  function selectOption(selectedValue) {
    onClose();
    onSelect(selectedValue);
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList
        label={title}
        options={options}
        value={value}
        onSelect={selectOption}
      />
    </Sheet>
  );
}

export default OptionSheet;
