import type { JSX, ReactNode } from 'react';

import classes from './PhonePreview.module.css';

interface PhonePreviewProps {
  height?: number;
  children: ReactNode;
}

export function PhonePreview({
  height = 520,
  children,
}: PhonePreviewProps): JSX.Element {
  return (
    <div className={classes.phone} style={{ height }}>
      <div
        role="group"
        aria-label="Preview on a phone"
        tabIndex={0}
        className={classes.screen}
      >
        {children}
      </div>
    </div>
  );
}

/** Puts `preview` beside the fields, or below them where the width is too small. */
export function PreviewLayout({
  preview,
  children,
}: {
  preview: ReactNode;
  children: ReactNode;
}): JSX.Element {
  return (
    <div className={classes.layout}>
      <div className={classes.fields}>{children}</div>
      {preview}
    </div>
  );
}
