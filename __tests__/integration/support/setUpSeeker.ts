import { once } from 'es-toolkit/function';

import { backend, createFairWithExhibitors } from './backend';
import { TestDevice } from './TestDevice';

/** Jest loads this module once per test file, so a file's tests share one fair. */
const getFairFixture = once(() => createFairWithExhibitors());

/** Creates a seeker, and a device on which they have signed in and synced the fair. */
export async function setUpSeeker(
  options?: Parameters<typeof backend.createSeeker>[0],
) {
  const fixture = await getFairFixture();
  const account = await backend.createSeeker(options);
  const device = await TestDevice.signIn(account, fixture.fair);
  return { fixture, account, device };
}
