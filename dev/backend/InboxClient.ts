import { waitUntil } from '../waitUntil';
import { findSignInCode, type MailMessage } from './mailMessage';

export class InboxClient {
  constructor(private readonly inboxUrl: string) {}

  /** Returns the messages sent to `email`, oldest first. */
  async listMessages(email: string): Promise<MailMessage[]> {
    const response = await fetch(
      `${this.inboxUrl}/?to=${encodeURIComponent(email)}`,
    );
    return (await response.json()) as MailMessage[];
  }

  /** Runs `requestCode` and returns the sign-in code that it causes to be mailed. */
  async captureSignInCode(
    email: string,
    requestCode: () => Promise<unknown>,
  ): Promise<string> {
    const previousCount = (await this.listMessages(email)).length;
    await requestCode();
    return waitUntil(`a sign-in code for ${email}`, async () => {
      const messages = await this.listMessages(email);
      return messages.slice(previousCount).map(findSignInCode).find(Boolean);
    });
  }
}
