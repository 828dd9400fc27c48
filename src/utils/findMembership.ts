import type { Membership } from '../api/types';

/** A user has at most one membership per fair. */
export function findMembership(
  memberships: Membership[],
  fairId: string | undefined,
): Membership | null {
  return memberships.find(membership => membership.fairId === fairId) ?? null;
}
