import type { AccessibilityProps } from 'react-native';

import { colors } from '../../utils/theme';
import { formatPinName, type Pin, type PinVariant } from './boothPins';

/** The width of a pin's accessible view, which is centered on its booth. */
export const ANCHOR_SIZE = 12;

export const PIN_COLORS: Record<PinVariant, string> = {
  default: colors.primary,
  favorite: colors.star,
  topChoice: colors.danger,
  visited: colors.secondary,
  own: colors.inverseSurface,
};

/** The map's gestures handle touches, so a screen reader needs an action of its own. */
export function getPinAccessibilityProps(
  pin: Pin,
  onSelect: (pinId: string) => void,
): AccessibilityProps {
  return {
    accessible: true,
    role: 'img',
    'aria-label': pin.label,
    accessibilityHint: formatPinName(pin),
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: () => onSelect(pin.id),
  };
}
