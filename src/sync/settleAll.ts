/**
 * Like `Promise.all`, but rejects only after every promise has settled, so no
 * request of a failed sync overlaps the next sync.
 */
export async function settleAll(promises: Promise<void>[]): Promise<void> {
  await Promise.allSettled(promises);
  await Promise.all(promises);
}
