const { readFileSync } = require('node:fs');
const { denyNotifications } = require('./priorityStates');
const { openMenuItem, pressControl, runInPage, setStorageCondition } = require('./steps');

const openSettings = openMenuItem('Settings');
const pressExport = pressControl(/^Export database/);

async function pickExportOnNewPhone(preview) {
  const download = await preview.downloadExport();
  const buffer = readFileSync(await download.path());
  await preview.page.evaluate(() => globalThis.preview.resetData());
  await preview.page.getByText('Add your first priority').waitFor();
  await openSettings(preview);
  await preview.pickRestoreFile(download.suggestedFilename(), buffer);
}

/** Withholds animation frames, which holds a restore in its busy state. */
async function holdRestore(preview) {
  await preview.page.waitForTimeout(500);
  await preview.page.evaluate(() => {
    globalThis.requestAnimationFrame = () => 0;
  });
  await preview.getControl('Restore').dispatchEvent('click');
}

const SETTINGS_STATES = {
  'settings-up-to-date': { steps: [openSettings] },
  'settings-denied-waiting': {
    steps: [
      denyNotifications,
      runInPage(() => globalThis.preview.watch.setInRange(false)),
      runInPage(() => globalThis.preview.intentInbox.sendCommand({ type: 'stop' })),
      openSettings,
    ],
  },
  'settings-undetermined-not-paired': {
    steps: [
      runInPage(() => {
        globalThis.preview.notifier.setPermission('undetermined');
        globalThis.preview.deviceLink.setStatus('notPaired');
        globalThis.preview.appState.enterForeground();
      }),
      openSettings,
    ],
  },
  'settings-neglect-hour': { steps: [openSettings, pressControl(/^Neglect hour/)] },
  'settings-export-busy': {
    steps: [
      runInPage(() => {
        globalThis.preview.fileExporter.shareCopy = () => new Promise(() => {});
      }),
      openSettings,
      pressExport,
    ],
  },
  'settings-export-failed': { steps: [openSettings, setStorageCondition('full'), pressExport] },
  'restore-confirmation': { steps: [openSettings, pickExportOnNewPhone] },
  'restore-busy': { steps: [openSettings, pickExportOnNewPhone, holdRestore] },
  'restore-result': { steps: [openSettings, pickExportOnNewPhone, pressControl('Restore')] },
  'restore-refusal': {
    steps: [
      openSettings,
      (preview) => preview.pickRestoreFile('notes.txt', Buffer.from('Shopping list')),
    ],
  },
  'priorities-list': { steps: [openMenuItem('Priorities')] },
  'priorities-empty': { query: '', steps: [openMenuItem('Priorities')] },
  'priorities-dragging': {
    steps: [openMenuItem('Priorities'), (preview) => preview.dragControl('Reorder Reading', 0, 84)],
  },
  drawer: { steps: [pressControl('Open menu')] },
};

const APP_STATES = {
  'app-open-failed': { query: 'storage=unreadable' },
  'app-write-failed': {
    steps: [setStorageCondition('full'), pressControl('Log'), pressControl('Save session')],
  },
  'app-crashed': { steps: [setStorageCondition('unreadable'), pressControl('Sessions')] },
};

module.exports = { APP_STATES, SETTINGS_STATES };
