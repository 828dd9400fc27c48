import { Linking } from 'react-native';

import { systemLinking } from '../../../src/services/native/systemLinking';

test('passes the URL of a link event to the listener', () => {
  const listener = jest.fn();
  systemLinking.subscribe(listener);
  const [, emitEvent] = jest.mocked(Linking.addEventListener).mock.lastCall;

  emitEvent({ url: 'fairplanner://assess?profileCode=ABC234' });

  expect(listener).toHaveBeenCalledWith(
    'fairplanner://assess?profileCode=ABC234',
  );
});

test('rejects when no app opens the URL', async () => {
  jest
    .mocked(Linking.openURL)
    .mockRejectedValueOnce(new Error('No Activity found'));

  await expect(systemLinking.openUrl('mailto:a@example.org')).rejects.toThrow(
    'No Activity',
  );
});
