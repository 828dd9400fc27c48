import { createHmac, randomUUID } from 'node:crypto';

import {
  type Account,
  BackendClient,
} from '../../../dev/backend/BackendClient';

/** The server that globalSetup started, shared by all test files. */
export const backend = new BackendClient(
  JSON.parse(process.env.TEST_BACKEND_CONNECTION!),
);

export async function createFairWithExhibitors(client = backend) {
  const fair = await client.createFair();
  const [cedar, lakeview] = await client.importExhibitors(fair.id, [
    { name: 'Cedar Ridge ISD', boothLabel: '101' },
    { name: 'Lakeview Charter', boothLabel: '102' },
  ]);
  return { fair, cedar: cedar!, lakeview: lakeview! };
}

export type FairFixture = Awaited<ReturnType<typeof createFairWithExhibitors>>;

export async function fetchServerNotes(token: string) {
  return (await backend.createUserClient(token).GET('/notes')).data!.items;
}

export function createExpiredToken(account: Account) {
  return createTokenExpiringIn(account, -60);
}

/** Returns the account's token with another expiry, signed with the server's key. */
export function createTokenExpiringIn({ token }: Account, seconds: number) {
  const [header, payload] = token.split('.');
  const claims = {
    ...JSON.parse(Buffer.from(payload!, 'base64url').toString()),
    // Ending this token's sign-in must not end that of the account's own token.
    sid: randomUUID(),
    exp: Math.floor(Date.now() / 1000) + seconds,
  };
  const content = `${header}.${Buffer.from(JSON.stringify(claims)).toString('base64url')}`;
  const signature = createHmac('sha256', backend.connection.jwtSecret)
    .update(content)
    .digest('base64url');
  return `${content}.${signature}`;
}
