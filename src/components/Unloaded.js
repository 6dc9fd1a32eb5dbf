import { router } from 'expo-router';

import { describeError } from '../redux/model/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/**
 * What a screen shows in place of its data: the error, that the record is gone, or nothing for the
 * moment that a query takes. A failed read must never look like an empty log.
 * @param {{ query: { error?: unknown, isSuccess: boolean, isFetching: boolean }, missing?: string }} props
 */
export function Unloaded({ query, missing }) {
  if (query.error) {
    return (
      <EmptyState icon="alert-circle-outline" title="The log cannot be read" text={describeError(query.error)}>
        <Button icon="backup-restore" label="Open Recovery" onPress={() => router.push('/recovery')} />
      </EmptyState>
    );
  }
  return missing && query.isSuccess && !query.isFetching ? <EmptyState icon="magnify" title={missing} /> : null;
}
