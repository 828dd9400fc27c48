interface Cursor {
  epoch: string;
  /** A UUID with no hyphens. */
  scope: string;
  /** The delta has every change of the scope up to this revision. */
  revision: number;
}

export function parseCursor(cursor: string): Cursor {
  const [epoch = '', scope = '', revision] = cursor.split('.');
  return { epoch, scope, revision: Number(revision) };
}
