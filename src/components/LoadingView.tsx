import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** Wraps skeletons, so that screen readers meet one "Loading" element. */
export function LoadingView(
  props: Pick<ViewProps, 'children' | 'style'>,
): ReactElement {
  return <View accessible role="progressbar" aria-label="Loading" {...props} />;
}
