import { Card, Section } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

const CELL = { paddingHorizontal: 14, paddingVertical: 10 };

/** @param {{ lines: string[] }} props */
export const Lines = ({ lines }) => (
  <Card>
    {lines.map((line) => (
      <Text key={line} variant="cell" style={CELL}>
        {line}
      </Text>
    ))}
  </Card>
);

/** @param {{ title: string, lines: string[] }} props */
export const Remarks = ({ title, lines }) =>
  lines.length > 0 && (
    <Section title={title}>
      <Lines lines={lines} />
    </Section>
  );
