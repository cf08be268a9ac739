/** The columns of each table that holds the user's records. */
export const RECORD_COLUMNS = {
  Priority: [
    'id',
    'name',
    'colour',
    'dailyBudgetMin',
    'alarmLeadMin',
    'sortOrder',
    'archived',
    'createdAt',
    'updatedAt',
    'deleted',
  ],
  Session: [
    'id',
    'priorityId',
    'startAt',
    'endAt',
    'note',
    'source',
    'createdAt',
    'updatedAt',
    'deleted',
  ],
};
