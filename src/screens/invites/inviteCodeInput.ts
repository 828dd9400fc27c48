import { getErrorMessage, hasErrorCode } from '../../api/ApiError';

export const INVITE_CODE_INPUT_PROPS = {
  label: 'Invite code',
  placeholder: 'XXXX-XXXX-XXXX',
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

/** Returns the server's message when `error` rejects the invite code itself. */
export function getInviteCodeError(error: unknown): string | undefined {
  return hasErrorCode(error, 'invite_code_invalid')
    ? getErrorMessage(error)
    : undefined;
}
