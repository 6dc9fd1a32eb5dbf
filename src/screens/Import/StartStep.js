import { t } from '@lingui/core/macro';

import { Announced } from '@/components/ui/Announced';
import { EmptyState } from '@/components/ui/EmptyState';

/** @param {{ refusal: string | null }} props Why the last file was not opened. */
export function StartStep({ refusal }) {
  if (refusal) {
    const title = t`Nothing was imported`;
    return (
      <Announced isAlert text={`${title}. ${refusal}`} style={{ flexGrow: 1 }}>
        <EmptyState icon="alert-circle-outline" title={title} text={refusal} />
      </Announced>
    );
  }
  return (
    <EmptyState
      icon="tray-arrow-down"
      title={t`Import your shots`}
      text={[
        t`Choose a JSON backup from this app, a Beanconqueror zip, or a spreadsheet (.xlsx or CSV). You will see a preview before anything changes.`,
        t`To bring Beanconqueror’s photos and graphs too, choose the folder that holds its zip.`,
        t`Shots from Decent, GaggiMate, Gaggiuino, Meticulous, Pressensor or Visualizer come with their curves. Choose any number of their files, a folder or a zip.`,
      ].join('\n\n')}
    />
  );
}
