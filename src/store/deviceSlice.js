import { createSlice } from '@reduxjs/toolkit';

/** State that the operating system owns and that can change while the app is in the background. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    /** `{ languageTag, uses24HourClock }` */
    locale: null,
    /** 'granted', 'denied' or 'undetermined' */
    notificationPermission: 'undetermined',
    foregroundCount: 0,
  },
  reducers: {
    localeLoaded(state, { payload }) {
      state.locale = payload;
    },
    notificationPermissionLoaded(state, { payload }) {
      state.notificationPermission = payload;
    },
    foregroundEntered(state) {
      state.foregroundCount += 1;
    },
  },
});

export const { localeLoaded, notificationPermissionLoaded, foregroundEntered } =
  deviceSlice.actions;
