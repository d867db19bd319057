import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { use, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { UiOverridesContext } from './overrides';
import { ColorSchemeContext, PALETTES, type ColorScheme } from './theme';

export function ThemeProvider({
  appearance,
  children,
}: PropsWithChildren<{ appearance: ColorScheme | 'system' }>): ReactNode {
  const { setColorScheme = Appearance.setColorScheme } = use(UiOverridesContext);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    // Themes the keyboard and system dialogs.
    setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance, setColorScheme]);

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].background);
  }, [scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
