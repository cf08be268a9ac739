import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../database/settingRepository';

/** The part of the database that Today needs. SQLite remains the source of truth. */
export const dataSlice = createSlice({
  name: 'data',
  initialState: {
    /** null once the database is open, otherwise 'openFailed' or 'newerSchema'. */
    openErrorCode: null,
    /** Increments on every load. Subscribers and the queries of other days rerun on it. */
    dataVersion: 0,
    /** The instant that usage is derived for. Advances whenever a displayed minute changes. */
    now: 0,
    dayStartAt: 0,
    priorities: [],
    settings: DEFAULT_SETTINGS,
    /** The live sessions from yesterday to tomorrow, and the running one in any case; oldest first. */
    recentSessions: [],
  },
  reducers: {
    dataLoaded: (state, { payload }) => ({
      ...payload,
      openErrorCode: null,
      dataVersion: state.dataVersion + 1,
    }),
    openFailed(state, { payload }) {
      state.openErrorCode = payload;
    },
    timeAdvanced(state, { payload }) {
      state.now = payload;
    },
  },
});

export const { dataLoaded, openFailed, timeAdvanced } = dataSlice.actions;
