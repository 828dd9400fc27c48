import type { AccessibilityProps } from 'react-native';

import { colors } from '../../utils/theme';
import { formatPinName, type Pin, type PinVariant } from './boothPins';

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
