import { CloseButton, Portal } from '@mantine/core';
import type { JSX } from 'react';
import { create } from 'zustand';

import { getErrorMessage } from '../api/ApiError';
import { Icon } from './Icon';
import classes from './Notices.module.css';

const VISIBLE_DURATION_MS = 5000;

interface Notice {
  message: string;
  isError: boolean;
}

const useNotice = create<Notice | null>(() => null);

function dismissNotice(notice: Notice): void {
  useNotice.setState(current => (current === notice ? null : current), true);
}

/** Confirms a finished action for a few seconds. */
export function showNotice(message: string): void {
  const notice = { message, isError: false };
  useNotice.setState(notice, true);
  setTimeout(() => dismissNotice(notice), VISIBLE_DURATION_MS);
}

/** Reports a failed action that has no form. It stays until dismissed or replaced. */
export function showErrorNotice(error: unknown): void {
  useNotice.setState({ message: getErrorMessage(error), isError: true }, true);
}

export function Notices(): JSX.Element {
  const notice = useNotice();
  return (
    <Portal>
      <div role="status" className={classes.region} data-screen-only>
        {notice && (
          <div className={classes.notice} data-error={notice.isError}>
            <Icon
              name={notice.isError ? 'alert-circle' : 'checkmark-circle'}
              size={20}
            />
            {notice.message}
            <CloseButton
              aria-label="Dismiss"
              variant="transparent"
              size="xl"
              iconSize={18}
              c="inherit"
              onClick={() => dismissNotice(notice)}
            />
          </div>
        )}
      </div>
    </Portal>
  );
}
