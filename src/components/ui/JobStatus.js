import { ScrollView, useWindowDimensions } from 'react-native';

import { layout } from '@/components/theme/layout';
import { Notice } from './Notice';
import { ProgressBar } from './ProgressBar';

/**
 * How a job is going, or how it ended. In a footer at large text sizes it scrolls, and leaves room for the screen.
 * @param {{ progress?: { step: string, fraction: number } | null, error?: string | null, result?: string | null }} props
 */
export function JobStatus({ progress, error, result }) {
  const maxHeight = useWindowDimensions().height / 4;
  if (progress) return <ProgressBar {...progress} />;
  if (!error && !result) return null;
  return (
    <ScrollView tabIndex={0} style={{ maxHeight }} contentContainerStyle={layout.tight}>
      {error ? <Notice isError text={error} /> : null}
      {result ? <Notice text={result} /> : null}
    </ScrollView>
  );
}
