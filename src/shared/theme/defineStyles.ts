import {StyleSheet} from 'react-native';
import type {Theme} from './theme';
import {useTheme} from './useTheme';

/** Returns a hook for the current theme's style sheet, built once per theme. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (
    theme: Theme,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheetsByTheme = new Map<Theme, Styles>();

  return function useStyleSheet(): Styles {
    const theme = useTheme();
    const sheet =
      sheetsByTheme.get(theme) ?? StyleSheet.create<Styles>(buildStyles(theme));
    sheetsByTheme.set(theme, sheet);
    return sheet;
  };
}
