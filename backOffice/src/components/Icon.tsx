import glyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import type { JSX } from 'react';

import classes from './Icon.module.css';

export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative Ionicons glyph. */
export function Icon({ name, size = 18, color }: IconProps): JSX.Element {
  return (
    <span
      aria-hidden
      className={classes.icon}
      data-glyph={String.fromCodePoint(glyphs[name])}
      style={{ fontSize: size, color }}
    />
  );
}
