import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBar } from './OfflineBar';
import { PageBackground } from './PageBackground';
import { ScreenFooter } from './ScreenFooter';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  onFooterHeightChange?: (height: number) => void;
}

/** The frame of every screen. `children` fill the space between `header` and `footer`, with no padding. */
export function Screen({
  children,
  header,
  footer,
  onFooterHeightChange,
}: ScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.fill,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <PageBackground />
      <OfflineBar />
      {header}
      <View style={styles.fill}>{children}</View>
      {footer ? (
        <ScreenFooter onHeightChange={onFooterHeightChange}>
          {footer}
        </ScreenFooter>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
