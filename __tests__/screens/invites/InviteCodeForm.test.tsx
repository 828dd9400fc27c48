import { fireEvent, screen } from '@testing-library/react-native';

import { InviteCodeForm } from '../../../src/screens/invites/InviteCodeForm';
import { buildRecruiter } from '../../support/factories';
import { renderWithSession } from '../../support/renderWithSession';

function submitCode(inviteCode: string) {
  fireEvent.changeText(screen.getByLabelText('Invite code'), inviteCode);
  fireEvent.press(screen.getByRole('button', { name: 'Use invite code' }));
}

test('sends nothing when a seeker cancels the role change', async () => {
  const { api } = await renderWithSession(<InviteCodeForm />);
  submitCode('ABCD-EFGH-JKMN');

  fireEvent.press(await screen.findByRole('button', { name: 'Cancel' }));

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

  submitCode('ABCD-EFGH-JKMN');

  expect(await screen.findByText('That code was used.')).toBeOnTheScreen();
});
