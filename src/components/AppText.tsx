import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import {
  type ColorName,
  colors,
  MAX_FONT_SCALE,
  type TextVariant,
  typography,
} from '../utils/theme';

// Headings scale less than body text, as the system's do, so that a long word still fits a line.
const HEADING_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.25,
  title: 1.25,
  headline: 1.5,
  figure: 1.6,
};

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
};

export function AppText({
  variant = 'body',
  color,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={HEADING_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        typography[variant],
        color && { color: colors[color] },
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
