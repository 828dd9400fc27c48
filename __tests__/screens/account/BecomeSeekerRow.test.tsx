import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { BecomeSeekerRow } from '../../../src/screens/account/BecomeSeekerRow';
import { buildRecruiter } from '../../support/factories';
import type { FakeResponse } from '../../support/FakeApi';
import { renderWithSession } from '../../support/renderWithSession';

const user = buildRecruiter();

async function confirmSwitch(response: FakeResponse) {
  const { api, session } = await renderWithSession(<BecomeSeekerRow />, {
    user,
  });
  api.on('PATCH /me', response);
  await fireEventAsync.press(screen.getByText('Switch to job seeker'));
  await fireEventAsync.press(await screen.findByText('Become a job seeker'));
  return session;
}

test('makes a recruiter whose access has ended a seeker', async () => {
  const session = await confirmSwitch({
    body: { ...user, role: 'seeker', memberships: [] },
  });

  await waitFor(() => expect(session.userStore.getState().role).toBe('seeker'));
});

test('tells a recruiter with open access when they can switch', async () => {
  await confirmSwitch({
    status: 409,
    body: { errorCode: 'membership_exists', detail: 'In 30 days.' },
  });

  expect(await screen.findByText('In 30 days.')).toBeOnTheScreen();
});
