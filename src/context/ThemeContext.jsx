import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { createContext, use, useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { THEMES } from '../constants/theme';
import { selectAppearance } from '../store/selectors';
import { useServices } from './RuntimeContext';

const ThemeContext = createContext(null);

export function useTheme() {
  return use(ThemeContext);
}

export function ThemeProvider({ children }) {
  const { setColorScheme, setRootBackgroundColor } = useServices();
  const appearance = useSelector(selectAppearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[appearance === 'system' ? systemScheme : appearance];
  const systemIconStyle = theme.scheme === 'dark' ? 'light' : 'dark';

  // The native scheme styles what React does not draw: pickers, the keyboard and the share sheet.
  useLayoutEffect(() => {
    setColorScheme(appearance);
  }, [appearance, setColorScheme]);

  useLayoutEffect(() => {
    setRootBackgroundColor(theme.colors.background);
  }, [theme, setRootBackgroundColor]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={systemIconStyle} />
      <NavigationBar style={systemIconStyle} />
      {children}
    </ThemeContext>
  );
}
