import type { ReactElement } from 'react';

import { Notice } from './Notice';

/** Reports a failed write to the phone's database. */
export function SaveErrorNotice(): ReactElement {
  return (
    <Notice
      tone="danger"
      message="Couldn’t save on this phone. Free up some storage and try again."
    />
  );
}
