import { createAction } from '@reduxjs/toolkit';

/** "Delete all data" ran with the choice that leaves nothing: every slice drops what it holds of the user's. */
export const everythingErased = createAction('everythingErased');

/** The log was emptied, with or without its copies. */
export const logEmptied = createAction('logEmptied');
