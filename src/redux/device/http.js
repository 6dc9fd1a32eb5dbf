// The app's only network call.
import axios from 'axios';

import { UserError } from '@/redux/model/problems/errors';
import { FEEDBACK_LIMITS } from '@/redux/model/records/feedback';
import { jpegPart } from './jpegPart';

/** @param {string} address */
function pageOf(address) {
  const { origin, pathname, search } = new URL(address);
  return origin + pathname + search;
}

/**
 * Posts feedback once, as multipart/form-data. Anything but a 2xx from this address is an error that names its cause.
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

  // On iOS a request's own timeout starts again with each byte, so the deadline is kept here.
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), FEEDBACK_LIMITS.waitSeconds * 1000);
  const { status, request } = await axios
    // Expo's fetch refuses file parts, and a phone's XMLHttpRequest sends cookies unless told not to.
    .post(address, form, { adapter: 'xhr', withCredentials: false, validateStatus: null, signal: deadline.signal })
    .catch((error) => {
      if (deadline.signal.aborted) throw new UserError({ code: 'noAnswer', seconds: FEEDBACK_LIMITS.waitSeconds });
      throw axios.isAxiosError(error) ? new UserError({ code: 'offline' }) : error;
    })
    .finally(() => clearTimeout(timer));
  // XMLHttpRequest follows a redirect by itself, as a GET without the message, and reports the status of that other
  // page.
  if (pageOf(request.responseURL || address) !== pageOf(address)) throw new UserError({ code: 'redirected' });
  if (status < 200 || status > 299)
    throw new UserError(status ? { code: 'serverRefused', status } : { code: 'offline' });
}
