import { Facts } from '../../components/Facts';
import { FIELD } from '../../redux/model/fields';
import { formatRoastAge, formatValue } from '../../redux/model/format';
import { localDayOf } from '../../redux/model/time';

/**
 * The fields that a shot's label leaves out.
 * @param {{ shot: import('../../redux/model/records').NamedShot, display: import('../../redux/model/format').Display }} props
 */
export const ShotFacts = ({ shot, display }) => (
  <Facts
    least={96}
    facts={[
      [FIELD.tempC.label, formatValue(FIELD.tempC, shot.tempC, display)],
      [FIELD.preinfusionS.label, formatValue(FIELD.preinfusionS, shot.preinfusionS, display)],
      ['Bean age', formatRoastAge(shot.roastDate, localDayOf(shot))],
      [FIELD.machineId.label, shot.machineName],
      [FIELD.grinderId.label, shot.grinderName],
      [FIELD.basketId.label, shot.basketName],
    ]}
    notes={shot.notes}
  />
);
