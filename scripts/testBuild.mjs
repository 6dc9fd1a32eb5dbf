import { join } from 'node:path';

import { ROOT } from './run.mjs';

/** The production build that browser tests drive. Only its feedback address differs from dist/. */
export const TEST_BUILD = join(ROOT, '.build', 'web');

export const FEEDBACK_PORT = 4719;

export const TEST_BUILD_SETTINGS = {
  EXPO_PUBLIC_FEEDBACK_URL: `http://127.0.0.1:${FEEDBACK_PORT}/feedback`,
  EXPO_PUBLIC_FEEDBACK_EMAIL: 'feedback@example.com',
};
