import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { palettes, type Palette } from './palettes';

export type ThemeChoice = 'system' | 'light' | 'dark';

const themes = {
  dark: { dark: true, colors: palettes.dark },
  light: { dark: false, colors: palettes.light },
};

const CurrentTheme = createContext(themes.dark);

interface Props {
  choice: ThemeChoice;
  children: ReactNode;
}

export function Appearance({ choice, children }: Props) {
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  return <CurrentTheme value={themes[choice === 'system' ? system : choice]}>{children}</CurrentTheme>;
}

export const useTheme = () => useContext(CurrentTheme);

/** Makes a hook for a StyleSheet that is built once for each palette. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(make: (colors: Palette) => T): () => T {
  const sheets = new Map<Palette, T>();
  return function useStyles() {
    const { colors } = useTheme();
    const sheet = sheets.get(colors) ?? StyleSheet.create(make(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}
