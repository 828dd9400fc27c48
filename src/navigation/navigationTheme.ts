import { DefaultTheme, type Theme } from '@react-navigation/native';

import { colors } from '../utils/theme';

/** Screens draw their own headers, so only the color behind their transitions matters. */
export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.surface },
};
