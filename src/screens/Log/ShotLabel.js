import truncate from 'lodash/truncate';

import { ShotFigures } from '@/components/shots/ShotFigures';
import { Tappable } from '@/components/ui/Tappable';
import { openShot } from '@/hooks/routes';

/** @param {{ notes: string | null }} shot */
export const startOfNote = ({ notes }) =>
  notes && truncate(notes.slice(0, 500).replace(/\s+/g, ' '), { length: 90, omission: '…' });

/** @param {Parameters<typeof ShotFigures>[0]} props */
export const ShotLabel = (props) => (
  <Tappable onPress={() => openShot(props.shot)}>
    <ShotFigures {...props} remark={startOfNote(props.shot)} />
  </Tappable>
);
