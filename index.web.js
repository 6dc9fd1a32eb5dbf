import { getAppStore } from './src/redux/start/appStore';

/** A browser starts SQLite's worker only while the page is idle. The log then opens on that thread while the router starts. */
const IDLE_MS = 12;

getAppStore();
// @ts-expect-error The entry has no types.
setTimeout(() => require('expo-router/entry'), IDLE_MS);
