import { Card } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { SwitchRow } from '../../components/Rows';
import { labelDiagnostics } from '../../redux/model/feedback';

/**
 * @param {object} props
 * @param {import('../../redux/model/feedback').Diagnostics} props.diagnostics
 * @param {boolean} props.isIncluded
 * @param {(isIncluded: boolean) => void} props.onChange
 */
export const DiagnosticsPreview = ({ diagnostics, isIncluded, onChange }) => (
  <Card>
    <SwitchRow
      title="Include diagnostics"
      detail={isIncluded ? 'These facts, and nothing from your log' : 'No diagnostics are sent'}
      value={isIncluded}
      onChange={onChange}
    />
    {isIncluded && <Facts least={115} facts={labelDiagnostics(diagnostics)} />}
  </Card>
);
