import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';

import { type ColorName, colors } from '../utils/theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the enclosing control carries the label. */
export function Icon({
  name,
  size = 20,
  color = 'primary',
}: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
