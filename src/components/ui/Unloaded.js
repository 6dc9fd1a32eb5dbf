import { t } from '@lingui/core/macro';

import { describeError, isLogUnreadable } from '@/redux/model/problems/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/**
 * What a screen shows in place of its data: the error, that the record is gone, or nothing for the
 * moment that a query takes. A failed read must never look like an empty log.
 * @param {{ query: { error?: unknown, isSuccess: boolean, isFetching: boolean, refetch?: () => unknown }, missing?: string, onOpenRecovery: () => void }} props
 */
export function Unloaded({ query, missing, onOpenRecovery }) {
  if (query.error) {
    return (
      <EmptyState icon="alert-circle-outline" title={t`The log cannot be read`} text={describeError(query.error)}>
        {query.refetch && !isLogUnreadable(query.error) && (
          <Button kind="filled" icon="refresh" label={t`Try again`} busy={query.isFetching} onPress={query.refetch} />
        )}
        <Button icon="backup-restore" label={t`Open Recovery`} onPress={onOpenRecovery} />
      </EmptyState>
    );
  }
  return missing && query.isSuccess && !query.isFetching ? <EmptyState icon="magnify" title={missing} /> : null;
}
