import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';

const PAUSE_MS = 80;

/**
 * The text of a search field, which reaches `onSearch` at once. Keys in a quick run, as when one is held, wait for a pause.
 * @param {string} search The search in force.
 * @param {(text: string) => void} onSearch
 */
export function useSearchText(search, onSearch) {
  const [typed, setTyped] = useState(/** @type {string | null} */ (null));
  const [submit] = useState(() =>
    debounce(
      (/** @type {string} */ text) => {
        onSearch(text);
        setTyped(null);
      },
      PAUSE_MS,
      { leading: true },
    ),
  );
  useEffect(() => submit.cancel, [submit]);

  return {
    value: typed ?? search,
    onChange(/** @type {string} */ text) {
      setTyped(text);
      submit(text);
      if (text === '') submit.flush();
    },
  };
}
