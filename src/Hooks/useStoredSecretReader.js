import { useShowToast } from '../context/ToastContext';
import { readSecret } from '../Redux/thunks/secretReads';
import { useRunAction } from './useRunAction';

/** The `readStoredValue` prop of a SecretField; undefined while `secretRef` is null. */
export function useStoredSecretReader(secretRef) {
  const runAction = useRunAction();
  const showToast = useShowToast();
  if (!secretRef) {
    return undefined;
  }
  return () =>
    runAction(readSecret(secretRef), item => {
      if (!item) {
        showToast({
          title: 'The saved value isn’t available on this device.',
          isError: true,
        });
      }
      return item?.value;
    });
}
