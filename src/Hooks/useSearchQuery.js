import debounce from 'lodash-es/debounce';
import { useCallback, useEffect, useMemo, useState } from 'react';

const DEBOUNCE_DELAY = 60;

/** `text` follows every keystroke; `query` skips those inside a fast burst. */
export function useSearchQuery() {
  const [text, setTextState] = useState('');
  const [query, setQuery] = useState('');
  const updateQuery = useMemo(
    () => debounce(setQuery, DEBOUNCE_DELAY, { leading: true }),
    [],
  );
  useEffect(() => updateQuery.cancel, [updateQuery]);

  const setText = useCallback(
    nextText => {
      setTextState(nextText);
      updateQuery(nextText);
    },
    [updateQuery],
  );
  return { text, query, setText };
}
