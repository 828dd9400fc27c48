export const PROFILE_CODE_LENGTH = 6;

interface AssessLinkParams {
  profileCode: string;
  name: string;
  fairId?: string;
}

export function normalizeProfileCode(text: string): string {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** Builds the deep link in a seeker's QR code, which opens a new assessment. */
export function buildAssessLink({
  profileCode,
  name,
  fairId,
}: AssessLinkParams): string {
  const fairQuery = fairId ? `&fairId=${fairId}` : '';
  return `fairplanner://assess?profileCode=${profileCode}&name=${encodeURIComponent(name)}${fairQuery}`;
}

/**
 * Validates the query parameters that React Navigation parsed from a deep link.
 * Any app can send the link, so a value may be missing, repeated or malformed.
 */
export function parseAssessLinkParams(
  params: Partial<Record<keyof AssessLinkParams, unknown>> = {},
): AssessLinkParams {
  const profileCode = normalizeProfileCode(parseString(params.profileCode));
  return {
    profileCode: profileCode.length === PROFILE_CODE_LENGTH ? profileCode : '',
    name: parseString(params.name),
    fairId: parseString(params.fairId) || undefined,
  };
}

function parseString(value: unknown): string {
  return typeof value === 'string' ? value.trim() : '';
}
