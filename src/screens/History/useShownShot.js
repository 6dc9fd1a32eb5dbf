import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/**
 * The shot beside a tablet's list: the one that was tapped, or else the first. It stays while it is being rated or
 * annotated, even if that takes it out of the filter.
 * @param {string | undefined} firstId
 * @param {unknown} listKey Another one starts anew.
 */
export function useShownShot(firstId, listKey) {
  const isFocused = useIsFocused();
  const [shown, setShown] = useState({ listKey, id: '', wasTapped: false });
  const stays = shown.id !== '' && shown.listKey === listKey && (shown.wasTapped || isFocused);
  const id = stays ? shown.id : (firstId ?? '');
  if (!stays && (id !== shown.id || listKey !== shown.listKey)) setShown({ listKey, id, wasTapped: false });
  const show = (/** @type {string} */ tappedId) => setShown({ listKey, id: tappedId, wasTapped: true });
  return { id, show };
}
