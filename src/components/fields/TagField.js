import { t } from '@lingui/core/macro';
import union from 'lodash/union';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { tagFieldOf } from '@/redux/model/records/tags';
import { byId } from '@/redux/model/values/ids';
import { idsIn } from '@/redux/model/values/idSets';
import { FEW_TAGS, TagSheet } from './TagSheet';

/** @import { Tag, TagType } from '@/redux/model/records/records' */

/**
 * The ids that have a chip: the shot's own tags, then a few recent ones. A chip never moves or leaves under the thumb.
 * @param {string[]} chosenIds
 * @param {string[] | null} recentIds null until their order is known.
 */
function useChipIds(chosenIds, recentIds) {
  const [{ ids, hasRecent }, setChips] = useState({ ids: chosenIds, hasRecent: false });
  const others = hasRecent ? [] : (recentIds ?? []).filter((id) => !chosenIds.includes(id)).slice(0, FEW_TAGS);
  const all = union(ids, chosenIds, others);
  if (all.length > ids.length) setChips({ ids: all, hasRecent: hasRecent || others.length > 0 });
  return all;
}

/**
 * A shot's tags of one type, as chips that a tap switches. Without any, it is one small button.
 * @param {object} props
 * @param {TagType} props.type
 * @param {Tag[]} props.tags All of the type, the one that was used last first.
 * @param {boolean} props.isOrdered
 * @param {boolean} props.isHidden Only the tags that the shot has are shown.
 * @param {import('./TagNames').TagAdder} props.adder
 * @param {string | null} props.value
 * @param {(id: string, isOn: boolean) => void} props.onToggle
 * @param {import('react-native').ViewStyle} [props.style]
 */
export function TagField({ type, tags, isOrdered, isHidden, adder, value, onToggle, style }) {
  const [isOpen, setOpen] = useState(false);
  const chosenIds = idsIn(value);
  const offered = tags.filter(({ archived }) => !archived).map(({ id }) => id);
  const chipIds = useChipIds(chosenIds, isOrdered && !isHidden ? offered : null);
  const known = byId(tags);
  const chips = chipIds.flatMap((id) => known.get(id) ?? []);
  if (isHidden && chips.length === 0) return null;

  const label = tagFieldOf(type).label();
  function open() {
    Keyboard.dismiss();
    setOpen(true);
  }
  return (
    <View style={style}>
      {chips.length > 0 && (
        <Text variant="caption" style={{ marginTop: 8 }}>
          {label}
        </Text>
      )}
      <ChipRow label={label} style={{ columnGap: 6 }}>
        {chips.map(({ id, name }) => {
          const isOn = chosenIds.includes(id);
          return <Chip switches key={id} label={name} isChosen={isOn} onPress={() => onToggle(id, !isOn)} />;
        })}
        <View style={{ marginLeft: chips.length > 0 ? -6 : -12 }}>
          <Button kind="plain" icon="plus" label={t`Add tag`} onPress={open} />
        </View>
      </ChipRow>
      {isOpen && (
        <TagSheet
          type={type}
          tags={tags.filter(({ id, archived }) => !archived || chipIds.includes(id))}
          chosenIds={chosenIds}
          adder={adder}
          onToggle={onToggle}
          onDismiss={() => setOpen(false)}
        />
      )}
    </View>
  );
}
