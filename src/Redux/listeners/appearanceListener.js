import { selectAppearance } from '../selectors/session';
import { watchState } from './watchState';

export function startAppearanceListener(store, { nativeTheme }) {
  nativeTheme.setAppearance(selectAppearance(store.getState()));
  return [watchState(store, selectAppearance, nativeTheme.setAppearance)];
}
