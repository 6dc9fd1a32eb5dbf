import truncate from 'lodash/truncate';
import { Linking } from 'react-native';

import { FactRow, LinkRow } from '@/components/ui/Rows';
import { useAction } from '@/hooks/useAction';
import { webAddressOf } from '@/redux/model/display/coffeeText';
import { FIELD } from '@/redux/model/records/fields';

/**
 * A row of a Card that opens a coffee's link in the browser.
 * @param {{ link: string }} props
 */
export function WebLink({ link }) {
  const { run } = useAction();
  const address = webAddressOf(link);
  if (!address) return <FactRow label={FIELD.link.label()} value={link} />;
  return (
    <LinkRow
      title={FIELD.link.label()}
      detail={truncate(address.replace(/^https?:\/\/(www\.)?/i, ''), { length: 40, omission: '…' })}
      onPress={() => run(() => Linking.openURL(address))}
    />
  );
}
