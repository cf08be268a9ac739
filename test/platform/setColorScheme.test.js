import { Appearance } from 'react-native';
import { setColorScheme } from '../../src/platform/setColorScheme';

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('the appearance %s sets the native scheme %s', (appearance, expectedScheme) => {
  const setNativeScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

  setColorScheme(appearance);

  expect(setNativeScheme).toHaveBeenLastCalledWith(expectedScheme);
});
