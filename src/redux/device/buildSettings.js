// Metro writes these values in as it bundles. The keys keep their prefix so that metro.config.js can
// tell this module from others, and leave it out of the cache that builds share.
export const buildSettings = {
  EXPO_PUBLIC_FEEDBACK_URL: (process.env.EXPO_PUBLIC_FEEDBACK_URL ?? '').trim(),
  EXPO_PUBLIC_FEEDBACK_EMAIL: (process.env.EXPO_PUBLIC_FEEDBACK_EMAIL ?? '').trim(),
};
