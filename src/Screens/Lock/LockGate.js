import React, { useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import PrivacyCover from '../../Components/PrivacyCover';
import { useAndroidBack } from '../../Hooks/useAndroidBack';
import { useIsContentVisible, useIsLocked } from '../../Hooks/useLock';
import LockScreen from './LockScreen';

/** Hides `children` while locked but keeps them mounted, so navigation and drafts survive. */
function LockGate({ children }) {
  const isLocked = useIsLocked();
  const isHidden = !useIsContentVisible();

  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);
  useAndroidBack(isLocked, BackHandler.exitApp);

  return (
    <>
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={[styles.content, isHidden && styles.hidden]}
      >
        {children}
      </View>
      {isLocked ? <LockScreen /> : <PrivacyCover />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});

export default LockGate;
