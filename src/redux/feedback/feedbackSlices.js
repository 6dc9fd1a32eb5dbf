import { createSlice } from '@reduxjs/toolkit';
import attempt from 'lodash/attempt';

import { everythingErased } from '@/redux/app/erasing';
import { storedStateLoaded } from '@/redux/app/storedState';
import { describeProblem } from '@/redux/model/problems/problems';
import { EMPTY_DRAFT, readDraft } from '@/redux/model/records/feedback';

/** @import { FeedbackDraft } from '@/redux/model/records/feedback' */
/** @typedef {'adding' | 'sending' | null} FeedbackWork */

/** The private folder of the draft's screenshots. */
export const FEEDBACK_FOLDER = 'feedback';

/** Kept in key-value storage until a server has taken it. */
export const feedbackDraftSlice = createSlice({
  name: 'feedbackDraft',
  initialState: EMPTY_DRAFT,
  reducers: {
    feedbackEdited(
      draft,
      /** @type {{ payload: Partial<Omit<FeedbackDraft, 'imageUris' | 'failure'>> }} */ { payload },
    ) {
      Object.assign(draft, payload);
      if (draft.message === '') draft.failure = null;
    },
    feedbackNotSent(draft, /** @type {{ payload: FeedbackDraft['failure'] }} */ { payload }) {
      draft.failure = payload;
    },
    screenshotAdded(draft, /** @type {{ payload: string }} */ { payload }) {
      draft.imageUris.push(payload);
    },
    screenshotRemoved(draft, /** @type {{ payload: string }} */ { payload }) {
      draft.imageUris = draft.imageUris.filter((name) => name !== payload);
    },
    /** Diagnostics that were switched off stay off. */
    feedbackDelivered: ({ includeDiagnostics }) => ({ ...EMPTY_DRAFT, includeDiagnostics }),
  },
  extraReducers: (builder) => {
    builder.addCase(storedStateLoaded, (_, { payload }) => {
      const draft = readDraft(payload.feedbackDraft);
      const hasWords = draft.failure && typeof attempt(describeProblem, draft.failure.problem) === 'string';
      return hasWords ? draft : { ...draft, failure: null };
    });
    builder.addCase(everythingErased, () => EMPTY_DRAFT);
  },
});

export const { feedbackEdited, screenshotAdded, screenshotRemoved, feedbackNotSent, feedbackDelivered } =
  feedbackDraftSlice.actions;

/**
 * The job that is running. It is in the store so that leaving the screen and coming back cannot send twice. It is not
 * kept between starts.
 */
export const feedbackWorkSlice = createSlice({
  name: 'feedbackWork',
  initialState: /** @type {FeedbackWork} */ (null),
  reducers: {
    feedbackWorkChanged: (_, /** @type {{ payload: FeedbackWork }} */ { payload }) => payload,
  },
});

export const { feedbackWorkChanged } = feedbackWorkSlice.actions;
