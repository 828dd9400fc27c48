import { act, render, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { App } from '../../../App';
import { buildFair } from '../../support/factories';
import { createSignedInServices } from '../../support/testServices';

test('shows a newly published fair after pull-to-refresh', async () => {
  const services = await createSignedInServices({ fair: null });
  services.api.announce({ fairs: 1 });
  services.api.on('GET /fairs', { body: [] });
  render(<App services={services} />);
  await screen.findByText('No upcoming fairs yet.');
  services.api.announce({ fairs: 2 });
  services.api.on('GET /fairs', { body: [buildFair({ name: 'Summer Fair' })] });

  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('Summer Fair')).toBeOnTheScreen();
});

test('says "Needs connection" when no list was ever downloaded', async () => {
  render(<App services={await createSignedInServices({ fair: null })} />);

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByText('Offline — showing saved data.')).toBeOnTheScreen();
});
