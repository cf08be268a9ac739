import { createSelector, createSlice } from '@reduxjs/toolkit';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    /** 'unsupported', 'activating', 'notPaired', 'notInstalled' or 'installed' */
    linkStatus: 'unsupported',
    /** The number of records that the watch has not acknowledged; 0 when there is no watch app. */
    pendingCount: 0,
    lastSyncAt: null,
  },
  reducers: {
    syncStatusLoaded(state, { payload }) {
      Object.assign(state, payload);
    },
  },
});

export const { syncStatusLoaded } = syncSlice.actions;

/** False for 'activating', when it is not yet known whether a watch app exists. */
export function isWatchAppAbsent(linkStatus) {
  return ['unsupported', 'notPaired', 'notInstalled'].includes(linkStatus);
}

/**
 * Returns `{ status, pendingCount, lastSyncAt }`, where `status` is 'unsupported', 'notPaired',
 * 'notInstalled', 'waiting' or 'upToDate'.
 */
export const selectWatchStatus = createSelector(
  [(state) => state.sync],
  ({ linkStatus, pendingCount, lastSyncAt }) => {
    const outboxStatus = pendingCount > 0 ? 'waiting' : 'upToDate';
    const status = isWatchAppAbsent(linkStatus) ? linkStatus : outboxStatus;
    return { status, pendingCount, lastSyncAt };
  },
);
