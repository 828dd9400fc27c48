import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MyDayScreen } from '../../../src/screens/myDay/MyDayScreen';
import { buildUser } from '../../support/factories';
import { pressButton, renderAt } from '../../support/myDay';
import { buildOffer } from '../../support/seekerInterviews';

afterEach(() => jest.useRealTimers());

async function getOpenedDraft(services) {
  await waitFor(() => expect(services.linking.openedUrls).toHaveLength(1));
  return decodeURIComponent(services.linking.openedUrls[0]);
}

test.each([
  ['dana@cedar.example.org', 'dana@cedar.example.org'],
  [null, 'jobs@cedar.example.org'],
])(
  'with interviewerEmail %s goes to %s',
  async (interviewerEmail, expectedEmail) => {
    const { services } = await renderAt(600, <MyDayScreen route={{}} />, [
      buildOffer(2, { status: 'accepted', interviewerEmail }),
    ]);

    await pressButton('Thank-you draft for Cedar Ridge');

    expect(await getOpenedDraft(services)).toMatch(
      new RegExp(`^mailto:${expectedEmail}.*Dear Dana Whitfield,`),
    );
  },
);

test('asks for the name of a seeker who has none', async () => {
  const { services } = await renderAt(
    600,
    <MyDayScreen route={{}} />,
    [buildOffer(2, { status: 'accepted' })],
    { user: buildUser({ displayName: '' }) },
  );
  await pressButton('Thank-you draft for Cedar Ridge');

  fireEvent.changeText(screen.getByLabelText('Full name'), 'Ana Ito');
  await pressButton('Open draft');

  expect(await getOpenedDraft(services)).toMatch(/Kind regards,\s+Ana Ito$/);
});
