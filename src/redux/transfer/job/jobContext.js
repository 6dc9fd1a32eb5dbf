import { api } from '@/redux/api';
import { createPace } from './progress';

/**
 * @param {import('@/redux/store').State} state
 * @param {import('@/redux/device/device').Device} device
 * @param {import('./progress').OnProgress} [onProgress]
 * @returns {import('@/redux/transfer/snapshots/snapshotFiles').JobContext}
 */
export const contextOf = ({ preferences }, device, onProgress) => ({
  device,
  preferences,
  pace: createPace(device, onProgress),
});

/** Refreshes every screen that shows records, snapshots or quarantine. */
export const logChanged = () => api.util.invalidateTags(['log', 'library', 'recovery']);
