// Renders the app icons and splash images in assets/ from src/constants/logo.json.
const path = require('node:path');
const logo = require('../src/constants/logo.json');
const { launchChromium } = require('./launchChromium');

const WHITE_ARCS = ['#FFFFFF', '#FFFFFF', '#FFFFFF'];
const LIGHT_ARCS = ['#7C3AED', '#F59E0B', '#7C3AED'];
const DARK_ARCS = ['#B197FC', '#FDE68A', '#B197FC'];

const IMAGES = [
  { name: 'icon', background: 'linear-gradient(135deg, #8B5CF6, #6D28D9)' },
  { name: 'icon-dark', background: 'linear-gradient(135deg, #2E2153, #0F071A)', colors: DARK_ARCS },
  { name: 'icon-tinted', background: '#000000', colors: WHITE_ARCS },
  { name: 'adaptive-icon', scale: 0.68 },
  { name: 'notification-icon', colors: WHITE_ARCS, scale: 1.35, size: 96 },
  { name: 'splash', colors: LIGHT_ARCS },
  { name: 'splash-dark', colors: DARK_ARCS },
];

function createArcMarkup({ startFraction, endFraction, opacity }, color) {
  return `<circle r="${logo.radius}" pathLength="1" fill="none" stroke="${color}" opacity="${opacity}"
    stroke-width="${logo.strokeWidth}" stroke-linecap="round"
    stroke-dasharray="${endFraction - startFraction} 1" transform="rotate(${startFraction * 360 - 90})"/>`;
}

function createPageMarkup({ background = 'none', colors, scale = 1 }) {
  const arcs = logo.arcs.map((arc, index) => createArcMarkup(arc, colors?.[index] ?? arc.color));
  return `<body style="margin: 0">
    <svg viewBox="-50 -50 100 100" style="display: block; background: ${background}">
      <g transform="scale(${scale})">${arcs.join('')}</g>
    </svg>`;
}

async function renderIcons() {
  const browser = await launchChromium();
  for (const { name, size = 1024, ...image } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(createPageMarkup(image));
    const outputPath = path.join(__dirname, '..', 'assets', `${name}.png`);
    await page.screenshot({ path: outputPath, omitBackground: true });
  }
  await browser.close();
}

renderIcons();
