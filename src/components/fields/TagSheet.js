import { t } from '@lingui/core/macro';

import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { PagedCard } from '@/components/ui/PagedCard';
import { OptionRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { describeTagType } from '@/redux/model/display/tagText';
import { tagFieldOf } from '@/redux/model/records/tags';
import { foldForSearch, hasWords, searchWords } from '@/redux/model/values/search';
import { TagNames, useTagNames } from './TagNames';

/** @import { Tag, TagType } from '@/redux/model/records/records' */

const SHOWN_AT_FIRST = 30;

/** These all have a chip, so the sheet was opened to type. With more, a keyboard would cover the list. */
export const FEW_TAGS = 4;

/**
 * Takes the names of new tags, and lists the others. Typing narrows the list.
 * @param {object} props
 * @param {TagType} props.type
 * @param {Tag[]} props.tags
 * @param {string[]} props.chosenIds
 * @param {import('./TagNames').TagAdder} props.adder
 * @param {(id: string, isOn: boolean) => void} props.onToggle
 * @param {() => void} props.onDismiss
 */
export function TagSheet({ type, tags, chosenIds, adder, onToggle, onDismiss }) {
  const typed = useTagNames(type, adder, (ids) => {
    for (const id of ids) onToggle(id, true);
    onDismiss();
  });
  const words = typed.names.length === 1 ? searchWords(typed.names[0]) : [];
  const found = tags.filter(({ name }) => hasWords(foldForSearch(name), words));

  /** @param {string} id */
  function toggle(id) {
    onToggle(id, !chosenIds.includes(id));
    // What was typed has found its tag, and must not become another.
    if (words.length > 0) typed.setText('');
  }
  const footer =
    typed.names.length > 0 ? (
      <Button kind="main" label={t`Add`} busy={adder.isBusy} onPress={typed.submit} />
    ) : (
      <Button kind="main" label={t`Done`} onPress={onDismiss} />
    );
  return (
    <Sheet title={tagFieldOf(type).label()} onDismiss={onDismiss} footer={footer}>
      <TagNames typed={typed} autoFocus={tags.length <= FEW_TAGS} />
      <Footnote text={tags.length === 0 && describeTagType(type)} />
      <PagedCard
        items={found}
        shownAtFirst={SHOWN_AT_FIRST}
        renderRow={({ id, name }) => (
          <OptionRow many key={id} title={name} checked={chosenIds.includes(id)} onPress={() => toggle(id)} />
        )}
      />
    </Sheet>
  );
}
