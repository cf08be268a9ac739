import { THEMES } from '../../../src/constants/theme';
import { SWATCHES } from '../../../src/domain/swatches';
import expectedSwatches from '../../vectors/swatches.json';

test('the theme has the swatches of the Swift palette', () => {
  const swatches = Object.entries(SWATCHES).map(([name, light]) => ({
    name,
    light,
    dark: THEMES.dark.getPriorityColor(light),
  }));

  expect(swatches).toEqual(expectedSwatches);
});
