import { readAndroidSources } from '../support/readAndroidSources';

let appTheme;
let dayColors;
let nightColors;

function findByName(elements, name) {
  return elements.find((element) => element.$.name === name);
}

beforeAll(async () => {
  const sources = await readAndroidSources([
    'main/res/values/styles.xml',
    'main/res/values/colors.xml',
    'main/res/values-night/colors.xml',
  ]);
  appTheme = findByName(sources[0].resources.style, 'AppTheme');
  dayColors = sources[1].resources.color;
  nightColors = sources[2].resources.color;
});

test('native dialogs inherit a day-night theme', () => {
  expect(appTheme.$.parent).toMatch(/DayNight/);
});

test('the theme’s accent has a day and a night value', () => {
  expect(findByName(appTheme.item, 'colorAccent')._).toBe('@color/colorAccent');
  expect(findByName(dayColors, 'colorAccent')._).toBe('#7C3AED');
  expect(findByName(nightColors, 'colorAccent')._).toBe('#B197FC');
});

test('the splash screen has a dark variant', () => {
  expect(findByName(nightColors, 'splashscreen_background')._).toBe('#0F071A');
});

test('the system leaves the navigation bar’s style to the app', () => {
  expect(findByName(appTheme.item, 'android:enforceNavigationBarContrast')._).toBe('false');
});
