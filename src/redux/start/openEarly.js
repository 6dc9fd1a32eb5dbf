import { getAppStore } from './appStore';

// The database opens, and preferences load, while the router starts and the first frame draws.
getAppStore();
