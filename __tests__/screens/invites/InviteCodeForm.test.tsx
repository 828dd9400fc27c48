import { fireEventAsync, screen } from '@testing-library/react-native';

import { InviteCodeForm } from '../../../src/screens/invites/InviteCodeForm';
import { buildRecruiter } from '../../support/factories';
import { renderWithSession } from '../../support/renderWithSession';

async function submitCode(inviteCode: string) {
  await fireEventAsync.changeText(
    screen.getByLabelText('Invite code'),
    inviteCode,
  );
  await fireEventAsync.press(
    screen.getByRole('button', { name: 'Use invite code' }),
  );
}

test('sends nothing when a seeker cancels the role change', async () => {
  const { api } = await renderWithSession(<InviteCodeForm />);
  await submitCode('ABCD-EFGH-JKMN');

  await fireEventAsync.press(
    await screen.findByRole('button', { name: 'Cancel' }),
  );

  expect(api.requests.map(({ route }) => route)).not.toContain(
    'POST /me/memberships',
  );
});

test('shows a recruiter why a code is invalid, with no confirmation', async () => {
  const { api } = await renderWithSession(<InviteCodeForm />, {
    user: buildRecruiter(),
  });
  api.on('POST /me/memberships', {
    status: 422,
    body: { errorCode: 'invite_code_invalid', detail: 'That code was used.' },
  });

  await submitCode('ABCD-EFGH-JKMN');

  expect(await screen.findByText('That code was used.')).toBeOnTheScreen();
});
