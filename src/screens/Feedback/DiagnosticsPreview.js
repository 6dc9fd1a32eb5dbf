import { t } from '@lingui/core/macro';

import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { SwitchRow } from '@/components/ui/Rows';
import { labelDiagnostics } from '@/redux/model/records/feedback';

/**
 * @param {object} props
 * @param {import('@/redux/model/records/feedback').Diagnostics} props.diagnostics
 * @param {boolean} props.isIncluded
 * @param {(isIncluded: boolean) => void} props.onChange
 */
export const DiagnosticsPreview = ({ diagnostics, isIncluded, onChange }) => (
  <Card>
    <SwitchRow
      title={t`Include diagnostics`}
      detail={isIncluded ? t`Only these details, nothing from your log` : t`No diagnostics are sent`}
      value={isIncluded}
      onChange={onChange}
    />
    {isIncluded && <Facts least={115} facts={labelDiagnostics(diagnostics)} />}
  </Card>
);
