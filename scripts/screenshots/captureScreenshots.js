// Captures every state in both themes at two widths. An optional argument filters names by regex.
const path = require('node:path');
const { launchChromium } = require('../launchChromium');
const { openPreviewPage } = require('../openPreviewPage');
const { startPreviewServer } = require('../startPreviewServer');
const { PRIORITY_STATES, TODAY_STATES } = require('./priorityStates');
const { SESSION_FORM_STATES, SESSIONS_STATES } = require('./sessionStates');
const { APP_STATES, SETTINGS_STATES } = require('./settingsStates');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const ANIMATION_SETTLE_MS = 700;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 693 },
];
const STATES = {
  ...TODAY_STATES,
  ...PRIORITY_STATES,
  ...SESSIONS_STATES,
  ...SESSION_FORM_STATES,
  ...SETTINGS_STATES,
  ...APP_STATES,
};

/** A state is `{ query, now, steps }`, where each step receives the result of openPreviewPage. */
async function captureState({ browser, serverUrl, name, viewport }) {
  const { query = 'sample', now, steps = [] } = STATES[name];
  const url = `${serverUrl}/?${query}`;
  const preview = await openPreviewPage(browser, { url, now, viewport, deviceScaleFactor: 2 });
  const { page } = preview;
  // The failure states log errors, which the development overlay would draw over the app.
  await page.addStyleTag({ content: 'body > :not(#root) { display: none }' });
  for (const runStep of steps) await runStep(preview);

  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}-${viewport.width}.png`),
    });
  }
  await page.close();
}

async function captureScreenshots(namePattern) {
  const server = await startPreviewServer();
  const browser = await launchChromium();
  try {
    for (const name of Object.keys(STATES).filter((stateName) => namePattern.test(stateName))) {
      console.log(name);
      await Promise.all(
        VIEWPORTS.map((viewport) =>
          captureState({ browser, serverUrl: server.url, name, viewport }),
        ),
      );
    }
  } finally {
    await browser.close();
    server.stop();
  }
}

captureScreenshots(new RegExp(process.argv[2] ?? ''));
