import type { Theme } from 'expo-router';
import { DarkTheme, DefaultTheme } from 'expo-router';
import { useColorScheme } from 'react-native';

import { useColors } from './useColors';

/** Gives the navigator the page colour, which shows behind the screens during a transition. */
export function useNavigationTheme(): Theme {
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { page } = useColors();
  return { ...baseTheme, colors: { ...baseTheme.colors, background: page, card: page } };
}
