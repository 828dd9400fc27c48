import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Button } from 'react-native';

import { useFollowUpActions } from '../../../src/screens/notes/useFollowUpActions';
import { BASE_TIMESTAMP, FAIR_ID } from '../../support/factories';
import { renderWithSession } from '../../support/renderWithSession';

function DraftButton({ contactEmail }: { contactEmail: string | null }) {
  const exhibitor = {
    id: 'exhibitor',
    name: 'Cedar Ridge',
    website: null,
    contactEmail,
    fairId: FAIR_ID,
    fairName: 'Spring Fair',
    fairStartsAt: BASE_TIMESTAMP,
  };
  const { openDraft } = useFollowUpActions({ exhibitor, isVisited: true });
  return <Button title="Send" onPress={() => openDraft('Maya Ortiz')} />;
}

const expectedDraft = {
  subject: expect.stringContaining('Spring Fair'),
  message: expect.stringMatching(/Cedar Ridge.*Maya Ortiz/s),
};

test('uses the share sheet when the exhibitor has no address', async () => {
  const { services } = await renderWithSession(
    <DraftButton contactEmail={null} />,
  );

  fireEvent.press(screen.getByText('Send'));

  await waitFor(() =>
    expect(services.shareSheet.sharedTexts).toEqual([expectedDraft]),
  );
});

test('uses the share sheet when the phone has no mail app', async () => {
  const { services } = await renderWithSession(
    <DraftButton contactEmail="jobs@example.org" />,
  );
  jest
    .spyOn(services.linking, 'openUrl')
    .mockRejectedValue(new Error('No handler for mailto'));

  fireEvent.press(screen.getByText('Send'));

  await waitFor(() =>
    expect(services.shareSheet.sharedTexts).toEqual([expectedDraft]),
  );
});
