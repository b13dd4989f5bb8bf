import React, { useState } from 'react';
import Button from './Button';
import ConfirmDialog from './ConfirmDialog';

/** Calls `onDelete` once the user has confirmed `question`. */
function DeleteButton({ title, question, message, onDelete, style }) {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <Button
        variant="danger"
        icon="trash-can-outline"
        title={title}
        onPress={() => setIsConfirming(true)}
        style={style}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={question}
          message={message}
          confirmTitle="Delete"
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export default DeleteButton;
