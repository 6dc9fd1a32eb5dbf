// What can keep a picture from being added, or feedback from being sent.
import { plural, t } from '@lingui/core/macro';

import { formatCount } from '@/redux/model/values/text';

export const FEEDBACK_PROBLEMS = {
  noAddress: () => t`This build has no feedback address.`,
  insecureAddress: () => t`The feedback address of this build is not an HTTPS address.`,
  noMessage: () => t`Message is required.`,
  /** @param {{ most: number, excess: number }} values */
  messageTooLong: ({ most, excess }) =>
    t`Message can have at most ${{ most: formatCount(most) }} characters. It has ${{ excess: formatCount(excess) }} more.`,
  notEmail: () => t`E-mail must be an address such as name@example.com.`,
  noPhotoAccess: () => t`The app has no access to the photo library. You can allow access in the system settings.`,
  noCameraAccess: () => t`The app has no access to the camera. You can allow access in the system settings.`,
  noCamera: () => t`This device has no camera that the app can open.`,
  notPicture: () => t`A chosen file is not a picture that this device can read.`,
  /** @param {{ position: number }} values */
  screenshotLost: ({ position }) => t`Screenshot ${position} can no longer be read. Remove it to send the rest.`,
  /** @param {{ seconds: number }} values */
  noAnswer: ({ seconds }) =>
    plural(seconds, { one: 'There was no answer in # second.', other: 'There was no answer in # seconds.' }),
  /** @param {{ status: number }} values */
  serverRefused: ({ status }) => t`The server answered with error ${status}.`,
  redirected: () => t`The server answered with a redirect to another page, and did not confirm the message.`,
  sendingCutShort: () => t`The app was closed before the server answered.`,
  offline: () => t`The device is offline, or the server cannot be reached.`,
};
