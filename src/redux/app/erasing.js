import { createAction } from '@reduxjs/toolkit';

/** "Delete all data" ran with the choice to erase the copies too. Every slice drops the user data that it holds. */
export const everythingErased = createAction('everythingErased');

/** The log was emptied, with or without its copies. */
export const logEmptied = createAction('logEmptied');
