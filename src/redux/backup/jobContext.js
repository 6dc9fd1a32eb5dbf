import { api } from '../api';
import { createPace } from './progress';

/**
 * @param {import('../store').State} state
 * @param {import('../device/device').Device} device
 * @param {import('./progress').OnProgress} [onProgress]
 * @returns {import('../recovery/snapshotFiles').JobContext}
 */
export const contextOf = ({ preferences }, device, onProgress) => ({
  device,
  preferences,
  pace: createPace(device, onProgress),
});

/** Refreshes every screen that shows records, snapshots or quarantine. */
export const logChanged = () => api.util.invalidateTags(['Log', 'Library', 'Recovery']);
