import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Card, Section } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/Rows';
import { useScale } from '@/hooks/useScale';
import { useAppSelector } from '@/hooks/useStore';
import { isolate } from '@/redux/model/values/isolate';
import { ScaleSheet } from './ScaleSheet';

export function ScaleSection() {
  const name = useAppSelector((state) => state.scale.chosen?.name);
  const [isOpen, setOpen] = useState(false);
  const scale = useScale(isOpen);
  return (
    <Section title={t`Devices`}>
      <Card>
        <LinkRow
          icon="scale"
          title={t`Scale`}
          detail={name ? isolate(name) : t`Weigh shots over Bluetooth`}
          onPress={() => setOpen(true)}
        />
      </Card>
      {scale && <ScaleSheet scale={scale} onClose={() => setOpen(false)} />}
    </Section>
  );
}
