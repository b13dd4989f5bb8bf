import React from 'react';
import BrandPage from '../../Components/BrandPage';
import Button from '../../Components/Button';

/** Stands in for the app until its data has opened. The props are those of `useAppStore`. */
function RecoveryScreen({ status, canRestore, retry, restore }) {
  if (status === 'loading') {
    return <BrandPage message="Opening…" />;
  }
  if (status === 'newerFormat') {
    return (
      <BrandPage
        title="Update Renewkey"
        message="A newer version saved your data. It’s untouched, and opens once you update the app."
      />
    );
  }
  const advice = canRestore
    ? 'Retry, or go back to the copy from before your last save.'
    : 'Retry, and restart this device if that doesn’t help.';
  return (
    <BrandPage
      title="Couldn’t open your data"
      message={`Nothing was changed or deleted. ${advice}`}
    >
      <Button variant="onHeader" icon="refresh" title="Retry" onPress={retry} />
      {canRestore && (
        <Button
          variant="onHeaderPlain"
          icon="history"
          title="Use the previous copy"
          onPress={restore}
        />
      )}
    </BrandPage>
  );
}

export default RecoveryScreen;
