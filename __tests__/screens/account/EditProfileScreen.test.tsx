import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';

import { getAccount } from '../../../src/db/accountRepository';
import { EditProfileScreen } from '../../../src/screens/account/EditProfileScreen';
import { buildUser } from '../../support/factories';
import { renderWithSession } from '../../support/renderWithSession';

test('saving a name keeps a field that was pulled while the form was open', async () => {
  const user = buildUser();
  const { session } = await renderWithSession(
    <EditProfileScreen navigation={{ goBack() {} }} />,
    { user },
  );
  const profile = { ...user.profile!, certArea: 'Biology' };
  await act(() => session.storeChangedUser({ ...user, profile }));

  await fireEventAsync.changeText(
    screen.getByLabelText('Full name'),
    'Maya O.',
  );
  await fireEventAsync.press(screen.getByText('Save'));

  await waitFor(async () =>
    expect(await getAccount(session.database.reader)).toMatchObject({
      displayName: 'Maya O.',
      profile,
    }),
  );
});
