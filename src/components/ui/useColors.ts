import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from '../../utils/theme/colors';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

/** Builds both schemes' style sheets once, and returns a hook that picks the current one. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  defineStyles: (colors: Colors) => T,
) {
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  return function useStyles(): T {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
