/**
 * Like `Promise.all`, but rejects only after every promise has settled, so no
 * request of a failed sync overlaps the next sync.
 */
export async function settleAll<TValue>(
  promises: Promise<TValue>[],
): Promise<TValue[]> {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
