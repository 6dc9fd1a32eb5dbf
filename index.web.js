import { getAppStore } from './src/redux/appStore';

// A browser starts the database's worker only while the page is idle, so the router waits a moment.
// The database then opens, on its own thread, while the first frame draws.
getAppStore();
setTimeout(() => require('expo-router/entry'), 12);
