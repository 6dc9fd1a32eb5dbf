import { t } from '@lingui/core/macro';

export const describeClearing = () =>
  t`Safari clears a site, and this log with it, after 7 days without a visit, unless it is installed with Add to Home Screen or Add to Dock. The installed app starts empty: a JSON backup takes the log there.`;
