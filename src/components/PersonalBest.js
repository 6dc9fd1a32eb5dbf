import { formatPulledAt } from '../redux/model/dateText';
import { Card, Section } from './Card';
import { ShotRow } from './ShotRow';
import { Text } from './Text';

/** @param {{ best: import('../redux/model/records').Shot | null, display: import('../redux/model/format').ScreenDisplay }} props */
export const PersonalBest = ({ best, display }) => (
  <Section title="Marked best">
    <Card padded={!best}>
      {best ? (
        <ShotRow shot={best} caption={formatPulledAt(best, display)} display={display} />
      ) : (
        <Text tone="muted">No personal best marked</Text>
      )}
    </Card>
  </Section>
);
