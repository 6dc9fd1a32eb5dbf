import differenceBy from 'lodash/differenceBy';
import { useEffect, useEffectEvent, useRef } from 'react';

import { LIBRARY_KINDS } from '@/redux/model/records/records';

/** @import { LibraryItem, LibraryKind } from '@/redux/model/records/records' */

/**
 * Reports an item that is added to the library while a screen is open, for example from one of its pickers.
 * @param {Record<LibraryKind, LibraryItem[]> | undefined} library
 * @param {(kind: LibraryKind, id: string) => void} onAdded
 */
export function useAddedItem(library, onAdded) {
  const known = useRef(library);
  const report = useEffectEvent(onAdded);
  useEffect(() => {
    for (const kind of LIBRARY_KINDS) {
      const [added] = library && known.current ? differenceBy(library[kind], known.current[kind], 'id') : [];
      if (added) report(kind, added.id);
    }
    known.current = library;
  }, [library]);
}
