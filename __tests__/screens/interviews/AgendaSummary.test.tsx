import { screen } from '@testing-library/react-native';

import { AgendaSummary } from '../../../src/screens/interviews/booth/AgendaSummary';
import { buildBoothEntry, markAsRejected } from '../../support/boothInterviews';
import { renderWithSession } from '../../support/renderWithSession';

const membership = { exhibitorId: 'cedar', exhibitorName: 'Cedar Ridge' };

function listFigures() {
  return screen.getAllByText(/^(\d+|–)$/).map(figure => figure.props.children);
}

test('counts the agreed, offered and declined interviews, but no rejected offer', async () => {
  const entries = [
    buildBoothEntry({ status: 'accepted' }),
    buildBoothEntry({ status: 'accepted' }),
    buildBoothEntry({ status: 'offered' }),
    buildBoothEntry({ status: 'canceled' }),
    markAsRejected(buildBoothEntry({ status: 'offered' })),
  ];

  await renderWithSession(
    <AgendaSummary booth={{ membership, entries, isDownloaded: true }} />,
  );

  expect(listFigures()).toEqual(['2', '1', '0']);
});

test('shows no count before the first pull', async () => {
  await renderWithSession(
    <AgendaSummary booth={{ membership, entries: [], isDownloaded: false }} />,
  );

  expect(listFigures()).toEqual(['–', '–', '–']);
});
