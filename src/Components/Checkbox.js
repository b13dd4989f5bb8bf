import React from 'react';
import Icon from './Icon';

/** The mark only; the Touchable around it has the role and the state. */
function Checkbox({ isChecked }) {
  return (
    <Icon
      name={
        isChecked ? 'checkbox-marked-circle' : 'checkbox-blank-circle-outline'
      }
      size={26}
      color={isChecked ? 'primary' : 'outline'}
    />
  );
}

export default Checkbox;
