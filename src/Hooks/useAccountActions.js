import { Linking } from 'react-native';
import { useAdapters } from '../context/AdapterContext';
import { useShowToast } from '../context/ToastContext';

export function useAccountActions() {
  const { clipboard } = useAdapters();
  const showToast = useShowToast();
  return {
    copyText: (text, name) =>
      clipboard.copyText(text).then(
        () => showToast({ title: `${name} copied.` }),
        () => showToast({ title: 'Couldn’t copy. Try again.', isError: true }),
      ),
    openShortcut: url =>
      Linking.openURL(url).catch(() =>
        showToast({ title: 'Couldn’t open the browser.', isError: true }),
      ),
  };
}
