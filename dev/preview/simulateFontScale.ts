import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: TextProps;
}

/** Returns the props of the `Text` or `TextInput` that rendered `element`. The DOM omits them. */
function findTextProps(element: Element): TextProps | undefined {
  const [, hostFiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ??
    [];
  let fiber: Fiber | null | undefined = hostFiber?.return;
  while (fiber && typeof fiber.type !== 'string') {
    if (fiber.type === Text || fiber.type === TextInput) {
      return fiber.memoizedProps;
    }
    fiber = fiber.return;
  }
  return undefined;
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const props = findTextProps(element);
  if (!props || props.allowFontScaling === false) {
    return;
  }
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  const style = StyleSheet.flatten(props.style);
  for (const property of ['fontSize', 'lineHeight'] as const) {
    const size = style?.[property];
    if (size !== undefined) {
      element.style[property] = `${size * scale}px`;
    }
  }
}

/** Stands in for the system's text size, which react-native-web ignores. Call it before rendering. */
export function simulateFontScale(fontScale: number): void {
  function setWindowFontScale(): void {
    Dimensions.get('window').fontScale = fontScale;
  }

  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);
  new MutationObserver(() =>
    document
      .querySelectorAll<HTMLElement>('[dir], span')
      .forEach(element => scaleText(element, fontScale)),
  ).observe(document.body, { subtree: true, childList: true });
}
