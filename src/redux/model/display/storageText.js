import { t } from '@lingui/core/macro';

import { formatNumber } from '@/redux/model/values/numbers';

export const describeClearing = () =>
  t`Safari deletes this log after 7 days without a visit, unless you install the app with Add to Home Screen or Add to Dock. The installed app starts empty, so use a JSON backup to move your log there.`;

/**
 * "12 kB", "3.4 MB".
 * @param {number} bytes
 */
export const formatSize = (bytes) =>
  bytes <= 999_000
    ? t`${{ size: formatNumber(Math.ceil(bytes / 1000), 0) }}\u00A0kB`
    : t`${{ size: formatNumber(bytes / 1_000_000, 1) }}\u00A0MB`;
