import { View } from 'react-native';

import { Card, Section } from '@/components/ui/Card';

/** @param {{ title: string, children: import('react').ReactNode }} props */
export const RadioCard = ({ title, children }) => (
  <Section title={title}>
    <View role="radiogroup" aria-label={title}>
      <Card>{children}</Card>
    </View>
  </Section>
);
