import { getMillisecondsUntilMidnight, getToday } from '../../Domain/dates';
import { refreshTimeZone } from '../../Domain/timeZone';
import { selectIsAppActive } from '../selectors/session';
import { todayChanged } from '../slices/sessionSlice';
import { watchState } from './watchState';

export function startTodayListener(store) {
  let midnightTimer;

  function refreshToday() {
    refreshTimeZone();
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(refreshToday, getMillisecondsUntilMidnight());
    store.dispatch(todayChanged(getToday()));
  }

  refreshToday();
  return [
    watchState(store, selectIsAppActive, refreshToday),
    () => clearTimeout(midnightTimer),
  ];
}
