import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';

import { ItemPicker } from '@/components/fields/ItemPicker';
import { NewTagSheet } from '@/components/fields/NewTagSheet';
import { TagPicker } from '@/components/fields/TagPicker';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { JobStatus } from '@/components/ui/JobStatus';
import { SelectionBar } from '@/components/ui/SelectionBar';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { useDisplay } from '@/hooks/useDisplay';
import { useAppDispatch } from '@/hooks/useStore';
import { useTagAdder } from '@/hooks/useTagAdder';
import { changesApi } from '@/redux/changes/changesApi';
import { useMarkedBestsQuery } from '@/redux/history/historyApi';
import { ENTITY_NAMES, LIBRARY_KINDS } from '@/redux/model/records/records';
import { countedSentence } from '@/redux/model/values/countOf';

/** @import { Choosing } from '@/hooks/useSelection' */
/** @import { Library, LibraryKind } from '@/redux/model/records/records' */
/** @import { useChosenShots } from './useChosenShots' */

/** @param {number} count */
const describeLostMarks = (count) =>
  count > 0 &&
  plural(count, {
    1: 'One is a personal best and will lose its mark.',
    one: '# is a personal best and will lose its mark.',
    other: '# are personal bests and will lose their marks.',
  });

/** @param {{ choosing: Choosing, library: Library, onDismiss: () => void }} props */
function ChangeSheet({ choosing, library, onDismiss }) {
  const dispatch = useAppDispatch();
  const display = useDisplay();
  const { run, isBusy, error } = useAction('inline');
  const [selection, count] = [{ ids: choosing.ids }, choosing.ids.length];
  const bests = (useMarkedBestsQuery().data ?? []).filter(({ id }) => choosing.has(id));
  const [ids, setIds] = useState(/** @type {Partial<Record<LibraryKind, string>>} */ ({}));
  const sentences = LIBRARY_KINDS.flatMap((kind) => {
    const item = library[kind].find(({ id }) => id === ids[kind]);
    const name = item && (display.bags?.get(item.id)?.name() ?? item.name);
    return name ? t`${{ field: ENTITY_NAMES[kind].title() }} becomes ${name}.` : [];
  });
  const adder = useTagAdder();
  const [isTyping, setTyping] = useState(false);
  const [tags, setTags] = useState(/** @type {{ id: string, isOn: boolean }[]} */ ([]));
  /** One tag can be added, and another removed. @param {boolean} isOn @param {string} [id] */
  const chooseTag = (isOn, id) =>
    setTags([...tags.filter((tag) => tag.isOn !== isOn && tag.id !== id), ...(id ? [{ id, isOn }] : [])]);
  for (const { id, isOn } of tags) {
    const name = display.tagNames?.[id];
    if (name) sentences.push(isOn ? t`The tag ${name} is added.` : t`The tag ${name} is removed.`);
  }
  if (isTyping) {
    /** @param {string} id */
    const choose = (id) => {
      chooseTag(true, id);
      setTyping(false);
    };
    return <NewTagSheet adder={adder} onAdded={choose} onDismiss={() => setTyping(false)} />;
  }

  const confirm = () =>
    run(() => dispatch(changesApi.endpoints.setItems.initiate({ selection, ids, tags })).unwrap().then(choosing.end));
  const effects = sentences.length > 0 && [
    countedSentence(count, 'shots', sentences.join(' ')),
    ids.beans && describeLostMarks(bests.filter(({ beanId }) => beanId !== ids.beans).length),
    t`Nothing else changes, and it can be undone.`,
  ];
  const footer = (
    <>
      <JobStatus
        error={error && t`Nothing was changed. ${{ cause: error }}`}
        result={effects && !error ? effects.filter(Boolean).join(' ') : null}
      />
      <Button kind="main" label={t`Confirm`} disabled={!effects} busy={isBusy} onPress={confirm} />
    </>
  );
  return (
    <Sheet
      title={plural(count, { one: 'Change # shot', other: 'Change # shots' })}
      onDismiss={onDismiss}
      footer={footer}
    >
      {LIBRARY_KINDS.map((kind) => (
        <ItemPicker
          key={kind}
          offersArchived
          kind={kind}
          items={library[kind]}
          placeholder={t`Unchanged`}
          value={ids[kind] ?? null}
          onChange={(id) => setIds({ ...ids, [kind]: id })}
          onClear={() => setIds({ ...ids, [kind]: undefined })}
        />
      ))}
      {(library.tags.length > 0 ? [true, false] : [true]).map((isOn) => (
        <TagPicker
          key={String(isOn)}
          label={isOn ? t`Add tag` : t`Remove tag`}
          tags={library.tags}
          value={tags.find((tag) => tag.isOn === isOn)?.id}
          add={isOn ? { label: t`New tag`, onPress: () => setTyping(true) } : undefined}
          onChange={(id) => chooseTag(isOn, id)}
          onClear={() => chooseTag(isOn)}
        />
      ))}
    </Sheet>
  );
}

/**
 * History's footer while shots are being chosen.
 * @param {{ choosing: ReturnType<typeof useChosenShots>, total: number, library: Library, onDeleted: () => void }} props
 */
export function SelectedShots({ choosing, total, library, onDeleted }) {
  const dispatch = useAppDispatch();
  const { run, isBusy } = useAction();
  const [step, setStep] = useState(/** @type {'change' | 'delete' | null} */ (null));
  const count = choosing.ids.length;
  const close = () => setStep(null);

  function remove() {
    close();
    run(() =>
      dispatch(changesApi.endpoints.deleteShots.initiate({ ids: choosing.ids }))
        .unwrap()
        .then(onDeleted)
        .then(choosing.end),
    );
  }
  return (
    <>
      <SelectionBar count={count} total={total} onSelectAll={choosing.selectAll} onSelectNone={choosing.start}>
        <Button
          grows
          kind="danger"
          label={t`Delete`}
          disabled={count === 0}
          busy={isBusy}
          onPress={() => setStep('delete')}
        />
        <Button kind="main" label={t`Change`} disabled={count === 0 || isBusy} onPress={() => setStep('change')} />
      </SelectionBar>
      {step === 'change' && <ChangeSheet choosing={choosing} library={library} onDismiss={close} />}
      {step === 'delete' && (
        <ConfirmDialog
          destroys
          title={plural(count, { one: 'Delete # shot?', other: 'Delete # shots?' })}
          text={t`You can undo this now, or later under Recent changes in Recovery.`}
          confirmLabel={t`Delete`}
          onConfirm={remove}
          onDismiss={close}
        />
      )}
    </>
  );
}
