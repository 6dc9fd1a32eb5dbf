import { View } from 'react-native';

import { Notice } from './Notice';

/**
 * A notice of several sentences, whose action has a line of its own.
 * @param {Parameters<typeof Notice>[0]} props
 */
export const LongNotice = ({ action, ...notice }) => (
  <Notice
    {...notice}
    action={<View style={{ width: '100%', alignItems: 'flex-end', marginTop: -10 }}>{action}</View>}
  />
);
