import { sizes, spacing } from '../../utils/theme';

/** The height above the tab bar that the "New assessment" button occupies. */
export const FLOATING_BUTTON_INSET = sizes.touchTarget + spacing.xs;
