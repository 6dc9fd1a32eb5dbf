import once from 'lodash/once';

import { createDatabase } from './database/database';
import { openDriver, spares } from './database/driver';
import { device } from './device/device';
import { createStore } from './store';

/** The running app's store, on the real database and device. */
export const getAppStore = once(() => createStore({ database: createDatabase(openDriver, spares), device }));
