// The parts of the preview that hold choices, one for each topic of an offer.
import { t } from '@lingui/core/macro';

/** @import { Offer } from '@/redux/model/readers/plan/versions' */

/**
 * In the order in which they are shown. An open topic has no usual answer, and nothing is imported until it has one.
 * @type {Record<Offer['topic'], { title: () => string, line?: () => string, isOpen?: boolean }>}
 */
export const TOPICS = {
  sameRecord: {
    title: () => t`Same or different?`,
    line: () =>
      t`The file has records that are similar to yours. If one is a correction, choose the file’s version. If it is a different record, keep both.`,
    isOpen: true,
  },
  unclear: {
    title: () => t`Which version do you keep?`,
    line: () =>
      t`These were changed on both devices. Either the two changes do not fit together, or a clock was wrong and it is not known which came later.`,
    isOpen: true,
  },
  cleared: {
    title: () => t`Values that the file would clear`,
    line: () => t`The file has a later version of these records, in which these fields are empty.`,
  },
  deleted: {
    title: () => t`Deleted on the other device`,
    line: () => t`They stay here unless you delete them too.`,
  },
  twin: {
    title: () => t`Added on both devices`,
    line: () =>
      t`If you join the two, they become one item with the shots and notes of both. Where their details differ, yours are kept.`,
  },
  best: { title: () => t`Another personal best` },
  conflict: { title: () => t`Conflicts` },
  change: { title: () => t`Changes to your log` },
  older: {
    title: () => t`Newer on this device`,
    line: () => t`The file has older values for these, from before you changed them here.`,
  },
};
