export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  receivedAt: string;
}

export function findSignInCode(message: MailMessage): string | undefined {
  return /sign-in code is (\d{6})/.exec(message.text)?.[1];
}
