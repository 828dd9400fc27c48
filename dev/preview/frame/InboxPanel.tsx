import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { findSignInCode, type MailMessage } from '../../backend/mailMessage';

export function InboxPanel({ inboxUrl }: { inboxUrl: string }): ReactElement {
  const { data: messages = [], isError } = useQuery({
    queryKey: ['inbox', inboxUrl],
    queryFn: async (): Promise<MailMessage[]> => (await fetch(inboxUrl)).json(),
  });

  return (
    <section>
      <h2>Inbox</h2>
      {isError && (
        <p>The inbox does not answer. Run npm run dev and reload this page.</p>
      )}
      {messages.length === 0 && (
        <p className="hint">Sign-in codes and invites arrive here.</p>
      )}
      {messages
        .map((message, index) => {
          const code = findSignInCode(message);
          return (
            <article key={index}>
              <small>
                To {message.to} at{' '}
                {new Date(message.receivedAt).toLocaleTimeString()}
              </small>
              <strong>{message.subject}</strong>
              {code ? (
                <code className="sign-in-code">{code}</code>
              ) : (
                <pre>{message.text}</pre>
              )}
            </article>
          );
        })
        .reverse()}
    </section>
  );
}
