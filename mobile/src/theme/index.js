import {DarkTheme, DefaultTheme} from '@react-navigation/native';
import {StyleSheet, useColorScheme, useWindowDimensions} from 'react-native';
import {MD3DarkTheme, MD3LightTheme, configureFonts} from 'react-native-paper';

import {PALETTES, type} from './tokens';

export * from './tokens';

const buildThemes = (colors, paper, navigation) => ({
  paper: {
    ...paper,
    fonts: configureFonts({
      config: {fontFamily: type.body.fontFamily, fontWeight: 'normal'},
    }),
    colors: {
      ...paper.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.border,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondary,
      outline: colors.border,
      outlineVariant: colors.border,
      error: colors.error,
      inverseSurface: colors.text,
      inverseOnSurface: colors.page,
      elevation: {...paper.colors.elevation, level2: colors.card},
    },
  },
  navigation: {
    ...navigation,
    colors: {...navigation.colors, background: colors.page},
  },
});

const THEMES = {
  light: buildThemes(PALETTES.light, MD3LightTheme, DefaultTheme),
  dark: buildThemes(PALETTES.dark, MD3DarkTheme, DarkTheme),
};

export const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');

export const useColors = () => PALETTES[useScheme()];

export const useLibraryThemes = () => THEMES[useScheme()];

/** Turns styles that depend on the colours into a hook. */
export const themed = describe => {
  const sheets = {
    light: StyleSheet.create(describe(PALETTES.light)),
    dark: StyleSheet.create(describe(PALETTES.dark)),
  };
  return function useThemedStyles() {
    return sheets[useScheme()];
  };
};

/** True on a narrow phone or with large text, where columns have to stack. */
export const useIsCramped = () => {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < 350;
};
