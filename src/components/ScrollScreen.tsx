import { type ReactElement, type ReactNode, useState } from 'react';

import { Screen } from './Screen';
import { ScrollContent, type ScrollContentProps } from './ScrollContent';

type ScrollScreenProps = Omit<ScrollContentProps, 'footerHeight'> & {
  header?: ReactNode;
  footer?: ReactNode;
};

export function ScrollScreen({
  header,
  footer,
  ...contentProps
}: ScrollScreenProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen
      header={header}
      footer={footer}
      onFooterHeightChange={setFooterHeight}
    >
      <ScrollContent
        footerHeight={footer ? footerHeight : undefined}
        {...contentProps}
      />
    </Screen>
  );
}
