export const PROFILE_CODE_LENGTH = 6;

const ASSESS_LINK_PATTERN = /^fairplanner:\/\/assess\/?(?:\?([^#]*))?(?:#|$)/;

/** Percent-encoded. A longer name would make the QR code too dense to scan from a phone's screen. */
const MAX_ENCODED_NAME_LENGTH = 72;

export interface AssessLinkParams {
  profileCode: string;
  name: string;
  fairId?: string;
  /** The seeker's occupied interview slots at `fairId`, encoded. */
  busy?: string;
}

export function normalizeProfileCode(text: string): string {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** Drops whole characters from the end until the result fits. */
function encodeName(name: string): string {
  const characters = [...name];
  while (
    encodeURIComponent(characters.join('')).length > MAX_ENCODED_NAME_LENGTH
  ) {
    characters.pop();
  }
  return encodeURIComponent(characters.join(''));
}

/** Builds the deep link in a seeker's QR code, which opens a new assessment. */
export function buildAssessLink({
  profileCode,
  name,
  fairId,
  busy,
}: AssessLinkParams): string {
  const fairQuery = fairId ? `&fairId=${fairId}` : '';
  const busyQuery = busy ? `&busy=${busy}` : '';
  return `fairplanner://assess?profileCode=${profileCode}&name=${encodeName(name)}${fairQuery}${busyQuery}`;
}

/** Returns null unless `url` is a `fairplanner://assess` link. */
export function parseAssessLink(url: string): AssessLinkParams | null {
  const match = ASSESS_LINK_PATTERN.exec(url);
  return (
    match &&
    parseAssessLinkParams(Object.fromEntries(new URLSearchParams(match[1])))
  );
}

/** Any app can send the link, so a value may be missing or malformed. */
export function parseAssessLinkParams(
  params: Partial<Record<keyof AssessLinkParams, unknown>> = {},
): AssessLinkParams {
  const profileCode = normalizeProfileCode(parseString(params.profileCode));
  return {
    profileCode: profileCode.length === PROFILE_CODE_LENGTH ? profileCode : '',
    name: parseString(params.name),
    fairId: parseString(params.fairId) || undefined,
    busy: parseString(params.busy) || undefined,
  };
}

function parseString(value: unknown): string {
  return typeof value === 'string' ? value.trim() : '';
}
