import React from 'react';
import Button from '../../Components/Button';
import EmptyState from '../../Components/EmptyState';
import CenteredPage from './CenteredPage';

function ErrorStep({ message, isPicking, onPickFile }) {
  return (
    <CenteredPage>
      <EmptyState
        icon="file-alert-outline"
        tone="error"
        title="Nothing was imported"
        message={message}
      >
        <Button
          title="Choose another file"
          isBusy={isPicking}
          onPress={onPickFile}
        />
      </EmptyState>
    </CenteredPage>
  );
}

export default ErrorStep;
