import {
  createTheme,
  type CSSVariablesResolver,
  type MantineColorsTuple,
  rem,
} from '@mantine/core';
import { kebabCase } from 'es-toolkit/string';

import { colors, gradients, radii, shadows, sizes } from './values';

const PRIMARY_SHADE = 7;

/** Mantine uses shades 0-2 for light backgrounds, 7 for fills, 8 for hovered fills and 9 for text. */
function buildPalette(color: string, background: string): MantineColorsTuple {
  const mixWithBackground = (percent: number): string =>
    `color-mix(in srgb, ${color} ${percent}%, ${background})`;
  return [
    background,
    background,
    mixWithBackground(8),
    mixWithBackground(25),
    mixWithBackground(45),
    mixWithBackground(65),
    color,
    color,
    `color-mix(in srgb, ${color} 85%, black)`,
    color,
  ];
}

const FIELD_PROPS = { size: 'md', radius: 'pill' };
const DROPDOWN_FIELD_PROPS = {
  ...FIELD_PROPS,
  comboboxProps: { radius: 'md', shadow: 'md' },
};

export const mantineTheme = createTheme({
  black: colors.heading,
  primaryColor: 'teal',
  primaryShade: PRIMARY_SHADE,
  colors: {
    teal: buildPalette(colors.primary, colors.tintLight),
    red: buildPalette(colors.danger, colors.dangerBackground),
    yellow: buildPalette(colors.warning, colors.warningBackground),
    lime: buildPalette(colors.match, colors.matchBackground),
    gray: [
      colors.neutralBackground,
      colors.neutralBackground,
      colors.cardBorder,
      colors.skeleton,
      colors.fieldBorder,
      colors.controlBorder,
      colors.secondary,
      colors.secondary,
      colors.body,
      colors.body,
    ],
  },
  fontFamily: 'Geist, sans-serif',
  fontSizes: {
    xs: rem(12),
    sm: rem(13),
    md: rem(15),
    lg: rem(17),
    xl: rem(20),
  },
  headings: {
    fontFamily: '"Plus Jakarta Sans", sans-serif',
    fontWeight: '700',
    sizes: {
      h1: { fontSize: rem(28), lineHeight: '1.25', fontWeight: '800' },
      h2: { fontSize: rem(18), lineHeight: '1.35' },
      h3: { fontSize: rem(16), lineHeight: '1.4' },
      h4: { fontSize: rem(15), lineHeight: '1.4' },
    },
  },
  radius: {
    xs: rem(6),
    sm: rem(radii.sm),
    md: rem(radii.md),
    lg: rem(radii.card),
    xl: rem(radii.sheet),
    pill: rem(radii.pill),
  },
  defaultRadius: 'md',
  shadows: { sm: shadows.card, md: shadows.floating },
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    ActionIcon: {
      defaultProps: {
        size: sizes.touchTarget,
        radius: 'pill',
        variant: 'subtle',
      },
    },
    Autocomplete: { defaultProps: DROPDOWN_FIELD_PROPS },
    Button: { defaultProps: FIELD_PROPS },
    Card: {
      defaultProps: {
        radius: 'lg',
        shadow: 'sm',
        padding: 'lg',
        withBorder: true,
      },
    },
    Checkbox: { defaultProps: { size: 'md', radius: 'xs' } },
    Drawer: {
      defaultProps: {
        position: 'right',
        closeButtonProps: { 'aria-label': 'Close', size: 'xl', radius: 'pill' },
      },
    },
    Menu: {
      defaultProps: { shadow: 'md', withInitialFocusPlaceholder: false },
    },
    Modal: {
      defaultProps: {
        centered: true,
        radius: 'xl',
        padding: 'xl',
        closeButtonProps: { 'aria-label': 'Close', size: 'xl', radius: 'pill' },
      },
    },
    ModalHeader: { defaultProps: { role: 'none' } },
    MultiSelect: { defaultProps: { ...DROPDOWN_FIELD_PROPS, radius: 'lg' } },
    NativeSelect: { defaultProps: FIELD_PROPS },
    NumberInput: { defaultProps: { ...FIELD_PROPS, hideControls: true } },
    PasswordInput: { defaultProps: FIELD_PROPS },
    SegmentedControl: {
      defaultProps: { ...FIELD_PROPS, color: 'teal', withItemsBorders: false },
    },
    Select: { defaultProps: DROPDOWN_FIELD_PROPS },
    Switch: { defaultProps: { size: 'md', withThumbIndicator: false } },
    Table: { defaultProps: { verticalSpacing: 'sm', horizontalSpacing: 'md' } },
    TagsInput: { defaultProps: { ...DROPDOWN_FIELD_PROPS, radius: 'lg' } },
    Textarea: { defaultProps: { size: 'md', radius: 'lg', autosize: true } },
    TextInput: { defaultProps: FIELD_PROPS },
  },
});

/** Also exposes each app color to CSS modules, as in `var(--color-tint-light)`. */
export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {
    ...Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [
        `--color-${kebabCase(name)}`,
        color,
      ]),
    ),
    '--gradient-top-right': gradients.pageTopRight.join(),
    '--gradient-bottom-left': gradients.pageBottomLeft.join(),
    '--touch-target': rem(sizes.touchTarget),
  },
  light: {
    '--mantine-color-text': colors.body,
    '--mantine-color-dimmed': colors.secondary,
    '--mantine-color-placeholder': colors.secondary,
    '--mantine-color-error': colors.danger,
  },
  dark: {},
});
