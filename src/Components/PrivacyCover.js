import React from 'react';
import { useIsAppActive } from '../Hooks/useLock';
import BrandPage from './BrandPage';

/** Hides its siblings while the app is not active, as in the app switcher. */
function PrivacyCover() {
  return useIsAppActive() ? null : (
    <BrandPage testID="privacy-cover" message="Hidden while you’re away." />
  );
}

export default PrivacyCover;
