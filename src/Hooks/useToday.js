import { useSelector } from 'react-redux';
import { selectToday } from '../Redux/selectors/session';

export function useToday() {
  return useSelector(selectToday);
}
