/** Entry N upgrades `user_version` N to N + 1. A released entry is never edited. */
export const MIGRATIONS = [
  `
CREATE TABLE Priority (
  id TEXT NOT NULL PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  colour TEXT NOT NULL,
  dailyBudgetMin INTEGER NOT NULL CHECK (dailyBudgetMin BETWEEN 5 AND 960 AND dailyBudgetMin % 5 = 0),
  alarmLeadMin INTEGER NOT NULL CHECK (alarmLeadMin IN (0, 5, 10, 15, 30)),
  sortOrder INTEGER NOT NULL,
  archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  deleted INTEGER NOT NULL CHECK (deleted IN (0, 1))
);

CREATE TABLE Session (
  id TEXT NOT NULL PRIMARY KEY,
  priorityId TEXT NOT NULL,
  startAt INTEGER NOT NULL,
  endAt INTEGER CHECK (endAt > startAt OR deleted = 1),
  note TEXT,
  source TEXT NOT NULL CHECK (source IN ('phone', 'watch', 'intent')),
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  deleted INTEGER NOT NULL CHECK (deleted IN (0, 1))
);
CREATE INDEX Session_live_startAt ON Session (startAt) WHERE deleted = 0;
CREATE UNIQUE INDEX Session_single_running ON Session (deleted) WHERE deleted = 0 AND endAt IS NULL;
CREATE INDEX Session_tombstone_updatedAt ON Session (updatedAt) WHERE deleted = 1;

CREATE TABLE Setting (
  key TEXT NOT NULL PRIMARY KEY,
  value TEXT NOT NULL
);

CREATE TABLE SyncOutbox (
  id INTEGER PRIMARY KEY,
  entity TEXT NOT NULL CHECK (entity IN ('priority', 'session')),
  entityId TEXT NOT NULL,
  payload TEXT NOT NULL,
  queuedAt INTEGER NOT NULL,
  UNIQUE (entity, entityId)
);

CREATE TABLE ScheduledAlarm (
  sessionId TEXT NOT NULL PRIMARY KEY,
  notificationId TEXT NOT NULL,
  fireAt INTEGER NOT NULL
);
`,
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** "DAYW" in ASCII, stored in the file header's `application_id`. */
export const APPLICATION_ID = 0x44415957;
