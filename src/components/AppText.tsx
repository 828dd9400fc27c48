import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import {
  colors,
  MAX_FONT_SCALE,
  typography,
  type ColorName,
  type TextVariant,
} from '../utils/theme';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  headingLevel?: 1 | 2 | 3;
};

export function AppText({
  variant = 'body',
  color,
  align,
  headingLevel,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const headingProps = headingLevel && {
    role: 'heading' as const,
    'aria-level': headingLevel,
  };

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        color && { color: colors[color] },
        align && { textAlign: align },
        style,
      ]}
      {...headingProps}
      {...textProps}
    />
  );
}
