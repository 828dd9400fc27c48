import type { ReactElement } from 'react';

import { Icon } from './Icon';

/** Ends a row that opens another screen. */
export function DisclosureIcon(): ReactElement {
  return <Icon name="chevron-forward" size={18} color="controlBorder" />;
}
