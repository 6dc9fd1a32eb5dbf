import differenceBy from 'lodash/differenceBy';
import { useEffect, useEffectEvent, useRef } from 'react';

import { LIBRARY_KINDS } from '@/redux/model/records/records';

/** @import { LibraryItem, LibraryKind } from '@/redux/model/records/records' */

/**
 * Reports an item that joins the library while the editor is open: it was added from a picker, for this shot.
 * @param {Record<LibraryKind, LibraryItem[]>} library
 * @param {(kind: LibraryKind, id: string) => void} onAdded
 */
export function useAddedItem(library, onAdded) {
  const known = useRef(library);
  const report = useEffectEvent(onAdded);
  useEffect(() => {
    for (const kind of LIBRARY_KINDS) {
      const [added] = differenceBy(library[kind], known.current[kind], 'id');
      if (added) report(kind, added.id);
    }
    known.current = library;
  }, [library]);
}
