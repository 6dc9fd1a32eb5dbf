import { countedSentence } from '@/redux/model/values/countOf';

/** @import { Counted } from '@/redux/model/values/countOf' */

/** Gathers what a reader left out or changed, so that the preview has one line for each cause. */
export function createNotices() {
  /** @type {Map<string, { noun: Counted | null, sentence: string, count: number }>} */
  const lines = new Map();
  return {
    /** @param {string} sentence About the file as a whole. */
    add(sentence) {
      lines.set(sentence, { noun: null, sentence, count: 0 });
    },
    /**
     * @param {Counted} noun What is counted.
     * @param {string} sentence What happened to each.
     */
    count(noun, sentence) {
      const line = lines.get(noun + sentence);
      if (line) line.count += 1;
      else lines.set(noun + sentence, { noun, sentence, count: 1 });
    },
    list: () =>
      [...lines.values()].map(({ noun, sentence, count }) =>
        noun ? countedSentence(count, noun, sentence) : sentence,
      ),
  };
}

/** @typedef {ReturnType<typeof createNotices>} Notices */
