import { readFileSync } from 'node:fs';
import { launchChromium } from '../../scripts/launchChromium';
import { openPreviewPage } from '../../scripts/openPreviewPage';
import { startPreviewServer } from '../../scripts/startPreviewServer';

jest.setTimeout(400_000);

let server;
let browser;

beforeAll(async () => {
  server = await startPreviewServer();
  browser = await launchChromium();
});

afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));

afterAll(async () => {
  await browser?.close();
  server?.stop();
});

function openPreview(query = '', options = {}) {
  return openPreviewPage(browser, { url: `${server.url}/?${query}`, ...options });
}

/** Waits for the first button that matches `name`, then returns the labels of all that do. */
async function listButtonLabels({ page }, name) {
  const buttons = page.getByRole('button', { name });
  await buttons.first().waitFor();
  return buttons.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
}

/** Adds two priorities, times one for 10 minutes and the other for 5, and reloads. */
async function runFirstDay() {
  const preview = await openPreview();
  for (const name of ['Reading', 'Exercise']) {
    await preview.pressControl('New priority');
    await preview.fillField('Name', name);
    await preview.pressControl('Save');
  }
  await preview.pressControl(/^Reading, /);
  await preview.advanceMinutes(10);
  await preview.pressControl(/^Exercise, /);
  await preview.advanceMinutes(5);
  await preview.pressControl('Stop');
  await preview.page.evaluate(() => globalThis.preview.storage.waitForSave());
  await preview.page.reload();
  await preview.getControl(/^Reading, /).waitFor();
  return preview;
}

describe('adding, starting, switching, stopping and reloading', () => {
  test('keeps the timed minutes', async () => {
    const preview = await runFirstDay();

    expect(await listButtonLabels(preview, /left/)).toEqual([
      'Reading, 20 minutes left',
      'Exercise, 25 minutes left',
    ]);
  });

  test('logs no console error', async () => {
    const { consoleErrors } = await runFirstDay();

    expect(consoleErrors).toEqual([]);
  });

  test('sends no request beyond the dev server', async () => {
    const { requestedUrls } = await runFirstDay();

    const hosts = new Set(requestedUrls.map((url) => new URL(url).host));

    expect([...hosts]).toEqual([new URL(server.url).host]);
  });
});

test('a swipe and a tap delete a session', async () => {
  const preview = await openPreview('sample');
  await preview.pressControl('Sessions');

  await preview.dragControl(/^Guitar, 30 minutes/, -120, 0);
  await preview.page.mouse.up();
  await preview.pressControl('Delete');

  expect(await preview.page.getByText(/sessions ·/).textContent()).toBe('3 sessions · 3h 12m');
});

test('dragging a handle stores the new order', async () => {
  const preview = await openPreview('sample');
  await preview.openMenuItem('Priorities');

  await preview.dragControl('Reorder Deep work', 0, 130);
  await preview.page.mouse.up();
  await preview.page.waitForFunction(
    () => globalThis.preview.watch.getState().priorities[0].name !== 'Deep work',
  );

  expect((await listButtonLabels(preview, /^Reorder/)).slice(0, 3)).toEqual([
    'Reorder Reading',
    'Reorder Exercise',
    'Reorder Deep work',
  ]);
});

test('a downloaded export restores on another device', async () => {
  const oldPhone = await openPreview('sample');
  await oldPhone.openMenuItem('Settings');
  const download = await oldPhone.downloadExport();
  const newPhone = await openPreview();
  await newPhone.openMenuItem('Settings');

  await newPhone.pickRestoreFile(download.suggestedFilename(), readFileSync(await download.path()));
  await newPhone.pressControl('Restore');

  expect(await newPhone.page.getByText(/^Added/).textContent()).toBe(
    'Added 6 priorities and 61 sessions.',
  );
});

test('the rows stay in place when the timer stops', async () => {
  const preview = await openPreview('sample');
  const runningBox = await preview.getControl(/^Family, /).boundingBox();

  await preview.pressControl('Stop');

  expect(await preview.getControl(/^Family, /).boundingBox()).toEqual(runningBox);
});

test('advancing the clock from the controls delivers the alarm', async () => {
  const preview = await openPreview('sample', { viewport: { width: 1100, height: 900 } });

  await preview.pressControl('+25m');

  expect(await preview.getControl(/left for/).textContent()).toBe(
    '5 minutes left for Reading today.',
  );
});

test('a timer started in Berlin and stopped in London keeps its length', async () => {
  const preview = await openPreview('sample', { timezoneId: undefined });
  const devTools = await preview.page.context().newCDPSession(preview.page);
  async function changeTimeZone(timezoneId) {
    await devTools.send('Emulation.setTimezoneOverride', { timezoneId });
    await preview.page.evaluate(() => globalThis.preview.appState.enterForeground());
  }
  await changeTimeZone('Europe/Berlin');
  await preview.pressControl(/^Exercise, /);
  await preview.advanceMinutes(90);

  await changeTimeZone('Europe/London');
  await preview.pressControl('Stop');
  await preview.pressControl('Sessions');

  expect(await listButtonLabels(preview, /^Exercise, .* – /)).toEqual([
    'Exercise, 1 hour 30 minutes, 14:12 – 15:42',
  ]);
});
