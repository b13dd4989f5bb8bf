import { useSelector } from 'react-redux';
import { selectAppearance, selectSettings } from '../Redux/selectors/session';
import { saveSettings } from '../Redux/thunks/session';
import { useRunAction } from './useRunAction';

export function useSettings() {
  const runAction = useRunAction();
  return {
    settings: useSelector(selectSettings),
    changeSettings: changes => runAction(saveSettings(changes)),
  };
}

export function useAppearance() {
  return useSelector(selectAppearance);
}
