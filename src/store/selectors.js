import { createSelector } from '@reduxjs/toolkit';
import { isActivePriority } from '../domain/priorityRules';
import { isRunningSession } from '../domain/sessionRules';
import { getDayTotals, getPriorityUsages } from '../domain/usage';
import { createDateFormatter } from '../i18n/createDateFormatter';

export const selectOpenErrorCode = (state) => state.data.openErrorCode;
export const selectDataVersion = (state) => state.data.dataVersion;
export const selectNow = (state) => state.data.now;
export const selectTodayStartAt = (state) => state.data.dayStartAt;
export const selectAppearance = (state) => state.data.settings.appearance;
export const selectNeglectHour = (state) => state.data.settings.neglectHour;
export const selectRecentSessions = (state) => state.data.recentSessions;
export const selectLocale = (state) => state.device.locale;
export const selectForegroundCount = (state) => state.device.foregroundCount;
export const selectNotificationPermission = (state) => state.device.notificationPermission;

/** Returns the active and archived priorities in the user's order. */
export const selectPriorities = (state) => state.data.priorities;

export const selectPriorityById = (state, id) =>
  selectPriorities(state).find((priority) => priority.id === id);

export const selectActivePriorities = createSelector([selectPriorities], (priorities) =>
  priorities.filter(isActivePriority),
);

export const selectRunningSession = (state) =>
  selectRecentSessions(state).find(isRunningSession) ?? null;

export const selectPriorityUsages = createSelector(
  [selectPriorities, selectRecentSessions, selectNeglectHour, selectNow],
  (priorities, sessions, neglectHour, now) =>
    getPriorityUsages({ priorities, sessions, neglectHour, now }),
);

export const selectDayTotals = createSelector([selectPriorityUsages], getDayTotals);

export const selectDateFormatter = createSelector(
  [selectLocale, selectTodayStartAt],
  createDateFormatter,
);
