// The app's only network call.
import axios from 'axios';

import { UserError } from '@/redux/model/problems/errors';
import { FEEDBACK_LIMITS } from '@/redux/model/records/feedback';
import { jpegPart } from './jpegPart';

/**
 * Posts feedback once, as multipart/form-data. Anything but a 2xx answer is an error that names its cause.
 * @param {string} address
 * @param {Record<string, string>} textParts
 * @param {string[]} screenshotUris
 */
export async function postFeedback(address, textParts, screenshotUris) {
  const form = new FormData();
  for (const [name, text] of Object.entries(textParts)) form.append(name, text);
  for (const [index, uri] of screenshotUris.entries()) {
    form.append('screenshot', await jpegPart(uri, `screenshot-${index + 1}.jpg`));
  }

  // On iOS a request's own timeout starts again with each byte.
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), FEEDBACK_LIMITS.waitSeconds * 1000);
  try {
    // Expo's fetch refuses file parts, and a phone's XMLHttpRequest sends cookies unless told not to.
    await axios.post(address, form, { adapter: 'xhr', withCredentials: false, signal: deadline.signal });
  } catch (error) {
    if (deadline.signal.aborted) throw new UserError({ code: 'noAnswer', seconds: FEEDBACK_LIMITS.waitSeconds });
    if (!axios.isAxiosError(error)) throw error;
    const status = error.response?.status;
    throw new UserError(status ? { code: 'serverRefused', status } : { code: 'offline' });
  } finally {
    clearTimeout(timer);
  }
}
