const { advanceMinutes, fillField, longPressControl, pressControl, runInPage } = require('./steps');

const openNewPriority = pressControl('New priority');
const openQuickEdit = longPressControl(/^Reading, /);
const OPEN_PRIORITY_EDIT = [openQuickEdit, pressControl('Alarm and more options')];
const denyNotifications = runInPage(() => {
  globalThis.preview.notifier.setPermission('denied');
  globalThis.preview.appState.enterForeground();
});

const TODAY_STATES = {
  'today-empty': { query: '' },
  'today-running': {},
  'today-idle': { steps: [runInPage(() => globalThis.preview.watch.stopSession())] },
  'today-over-budget': { steps: [advanceMinutes(55)] },
  'today-budgets-met': { query: 'sample=budgetsMet' },
  'today-long-names': { query: 'sample=longNames' },
  'today-all-archived': { query: 'sample=allArchived' },
  'today-undo': { steps: [pressControl(/^Exercise, /)] },
};

const PRIORITY_STATES = {
  'priority-new': { steps: [openNewPriority] },
  'priority-quick-edit': { steps: [openQuickEdit] },
  'priority-edit': { steps: OPEN_PRIORITY_EDIT },
  'priority-name-empty': { steps: [openNewPriority, pressControl('Save')] },
  'priority-name-long': {
    steps: [openNewPriority, fillField('Name', 'Reading every book on the shelf')],
  },
  'priority-name-duplicate': { steps: [openNewPriority, fillField('Name', 'reading')] },
  'priority-alarm-cannot-fire': {
    steps: [...OPEN_PRIORITY_EDIT, pressControl('30 minutes', 'radio')],
  },
  'priority-limit': { query: 'sample=longNames', steps: [openNewPriority] },
  'priority-notifications-off': { steps: [denyNotifications, ...OPEN_PRIORITY_EDIT] },
  'priority-remove': { steps: [...OPEN_PRIORITY_EDIT, pressControl('Delete')] },
};

module.exports = { denyNotifications, PRIORITY_STATES, TODAY_STATES };
