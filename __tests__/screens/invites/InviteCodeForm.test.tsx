import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import type { Fair, OpenInvite } from '../../../src/api/types';
import { InviteCodeForm } from '../../../src/screens/invites/InviteCodeForm';
import {
  buildFair,
  buildMembership,
  buildRecruiter,
  buildUser,
} from '../../support/factories';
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

const CONFIRMATION_REQUEST = {
  status: 409,
  body: { errorCode: 'invite_confirmation_required', detail: 'Tabs change.' },
};

/** A seeker's form, with a server that asks before it redeems an invite to `invitedFair`. */
async function renderSeekerForm(
  invitedFair: Fair | null,
  openInvites: OpenInvite[] = [],
) {
  const user = buildUser();
  const membership = buildMembership({
    fairName: 'Fall Fair',
    fairEndsAt: '2999-01-01T00:00:00Z',
    isFairPublished: invitedFair !== null,
  });
  const body = {
    ...user,
    role: 'recruiter',
    memberships: [membership],
    invitedFair,
  };
  return renderWithSession(<InviteCodeForm />, {
    user,
    configureApi(api) {
      api.on('GET /me/invites', { body: openInvites });
      api.on('POST /me/memberships', request =>
        request.body.isConfirmed ? { body } : CONFIRMATION_REQUEST,
      );
    },
  });
}

async function pressButton(name: string) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

test('a seeker who declines the role change stays a seeker', async () => {
  const { session } = await renderSeekerForm(buildFair());
  await submitCode('ABCD-EFGH-JKMN');

  await pressButton('Not now');

  await waitFor(() =>
    expect(screen.queryByText('Tabs change.')).not.toBeOnTheScreen(),
  );
  expect(session.userStore.getState().role).toBe('seeker');
});

test('opens the fair of an invite that is accepted with no code', async () => {
  const fair = buildFair({ id: 'fall', name: 'Fall Fair' });
  const { session } = await renderSeekerForm(fair, [
    {
      id: 'invite',
      fairId: fair.id,
      fairName: fair.name,
      exhibitorName: 'Lakeview',
    },
  ]);

  await pressButton('Join this booth');
  await pressButton('Accept invite');

  await waitFor(() => expect(session.activeFair.getFair()).toEqual(fair));
});

test('explains that the fair of an invite is not published yet', async () => {
  await renderSeekerForm(null);
  await submitCode('ABCD-EFGH-JKMN');

  await pressButton('Accept invite');

  expect(await screen.findByText('Fall Fair isn’t open yet')).toBeOnTheScreen();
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
