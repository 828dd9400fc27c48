import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';

export function RestoredDraftNotice(): ReactElement {
  return (
    <Notice
      tone="primary"
      icon="create-outline"
      message="We kept what you were typing last time."
    />
  );
}
