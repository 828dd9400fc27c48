import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { App } from '../App';
import { buildRecruiter } from './support/factories';
import {
  createSignedInServices,
  createTestServices,
} from './support/testServices';

afterEach(() => jest.restoreAllMocks());

test('recovers from an error at start when the user restarts the app', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = await createTestServices();
  jest
    .spyOn(services.tokenStore, 'getToken')
    .mockRejectedValueOnce(new Error('The keychain is locked.'));
  render(<App services={services} />);

  await fireEventAsync.press(
    await screen.findByRole('button', { name: 'Restart the app' }),
  );

  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
});

test('gives a recruiter no Exhibitors tab', async () => {
  render(
    <App services={await createSignedInServices({ user: buildRecruiter() })} />,
  );

  expect(
    await screen.findByRole('button', { name: 'Assessments', selected: true }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Exhibitors' })).toBeNull();
});

test('announces the offline bar once, however many screens are mounted', async () => {
  const announce = jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mockClear();
  render(<App services={await createSignedInServices()} />);
  await screen.findByText('Offline — showing saved data.');

  await fireEventAsync.press(screen.getByRole('button', { name: 'Tips' }));

  await screen.findByRole('heading', { name: 'Tips' });
  expect(announce.mock.calls).toEqual([['Offline — showing saved data.']]);
});
