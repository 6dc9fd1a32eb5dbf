import { t } from '@lingui/core/macro';

import { toastShown } from '@/redux/app/toastSlice';
import { describeError, problemOf, UserError } from '@/redux/model/problems/errors';
import { addressProblem, errorsOf, mailBodyOf, textPartsOf } from '@/redux/model/records/feedback';
import { unlessBusy } from './unlessBusy';
import { FEEDBACK_FOLDER, feedbackDelivered, feedbackNotSent } from './feedbackSlices';
import { locateScreenshot } from './screenshots';

/** @import { Problem } from '@/redux/model/problems/problems' */
/** @import { Diagnostics, FeedbackDraft } from '@/redux/model/records/feedback' */
/** @import { Thunk } from '@/redux/store' */

/**
 * What this build and this device offer.
 * @typedef {object} FeedbackSetup
 * @property {Diagnostics} diagnostics
 * @property {Problem | null} addressProblem
 * @property {{ isAvailable: boolean, hasRecipient: boolean, carriesAttachments: boolean }} mail
 */

/** @returns {Thunk<Promise<FeedbackSetup>>} */
export const readFeedbackSetup =
  () =>
  async (_dispatch, _getState, { device }) => {
    const { buildSettings, mail, readDiagnostics } = await device.loadFeedbackTools();
    return {
      diagnostics: readDiagnostics(),
      addressProblem: addressProblem(buildSettings.EXPO_PUBLIC_FEEDBACK_URL),
      mail: {
        isAvailable: await mail.isAvailable(),
        hasRecipient: buildSettings.EXPO_PUBLIC_FEEDBACK_EMAIL !== '',
        carriesAttachments: mail.carriesAttachments,
      },
    };
  };

/** @param {Problem | null} problem */
function refuse(problem) {
  if (problem) throw new UserError(problem);
}

/** @returns {Thunk<Promise<{ draft: FeedbackDraft, screenshots: string[] }>>} */
const readValidDraft = () => async (dispatch, getState) => {
  const draft = getState().feedbackDraft;
  Object.values(errorsOf(draft)).forEach(refuse);
  return { draft, screenshots: await Promise.all(draft.imageUris.map((name) => dispatch(locateScreenshot(name)))) };
};

/**
 * Posts the draft once, and shows how that ended. Only a 2xx answer clears the draft.
 * @param {Diagnostics} diagnostics As the screen shows them.
 * @returns {Thunk<Promise<void>>}
 */
export const sendFeedback =
  (diagnostics) =>
  (dispatch, _getState, { device }) =>
    dispatch(
      unlessBusy('sending', async () => {
        const at = new Date().toISOString();
        // Recorded beforehand, so that the next start shows it if the app is killed before the server answers.
        dispatch(feedbackNotSent({ at, problem: { code: 'sendingCutShort' } }));
        try {
          const { buildSettings, postFeedback } = await device.loadFeedbackTools();
          refuse(addressProblem(buildSettings.EXPO_PUBLIC_FEEDBACK_URL));
          const { draft, screenshots } = await dispatch(readValidDraft());
          await postFeedback(buildSettings.EXPO_PUBLIC_FEEDBACK_URL, textPartsOf(draft, diagnostics), screenshots);
        } catch (error) {
          dispatch(feedbackNotSent({ at, problem: problemOf(error) }));
          dispatch(toastShown(t`Feedback could not be sent. ${{ cause: describeError(error) }} Your draft is kept.`));
          return;
        }
        dispatch(feedbackDelivered());
        dispatch(toastShown(t`Feedback sent. Thank you.`));
        // If this fails, the files are removed after the next feedback is sent.
        await device.files.removeFolder(FEEDBACK_FOLDER).catch(() => {});
      }),
    );

/**
 * Hands the draft to the mail app, and keeps it: the app cannot know whether the mail left.
 * @param {Diagnostics} diagnostics As the screen shows them.
 * @returns {Thunk<Promise<void>>}
 */
export const mailFeedback =
  (diagnostics) =>
  async (dispatch, _getState, { device }) => {
    try {
      const { buildSettings, mail } = await device.loadFeedbackTools();
      const { draft, screenshots } = await dispatch(readValidDraft());
      await mail.compose({
        recipient: buildSettings.EXPO_PUBLIC_FEEDBACK_EMAIL,
        subject: t`Espresso Shot Logger feedback`,
        body: mailBodyOf(draft, diagnostics),
        attachments: screenshots,
      });
    } catch (error) {
      dispatch(
        toastShown(t`The mail app did not accept the message. ${{ cause: describeError(error) }} Your draft is kept.`),
      );
    }
  };
