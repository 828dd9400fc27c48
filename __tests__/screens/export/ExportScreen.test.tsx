import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { storeAssessments } from '../../../src/db/assessmentSyncRepository';
import { ExportScreen } from '../../../src/screens/export/ExportScreen';
import { systemShareSheet } from '../../../src/services/native/systemShareSheet';
import { buildAssessment, buildAuthor } from '../../support/assessments';
import { renderWithSession } from '../../support/renderWithSession';

const mockOpenShareSheet = jest.fn();
jest.mock('react-native-share', () => ({
  open: options => mockOpenShareSheet(options),
}));

function renderExport() {
  return renderWithSession(<ExportScreen />, {
    user: buildAuthor(),
    seed: transaction => storeAssessments(transaction, [buildAssessment()]),
  });
}

async function pressShare() {
  await userEvent.press(
    await screen.findByRole('button', { name: 'Share 1 saved row' }),
  );
}

test('names the file after the fair and the organization', async () => {
  const { services } = await renderExport();

  await pressShare();

  await waitFor(() =>
    expect(services.shareSheet.sharedFiles).toMatchObject([
      {
        fileName: 'spring-teacher-fair_cedar-ridge-isd_assessments.csv',
        mimeType: 'text/csv',
      },
    ]),
  );
});

test('shows no error when the user cancels the system share sheet', async () => {
  // react-native-share rejects on cancellation unless `failOnCancel` is false.
  mockOpenShareSheet.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true };
  });
  const { services } = await renderExport();
  services.shareSheet.shareFile = systemShareSheet.shareFile;

  await pressShare();

  await waitFor(() => expect(mockOpenShareSheet).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Share 1 saved row', busy: false });
  expect(screen.queryByText(/Couldn’t share/)).toBeNull();
});

test('shows an error when the file cannot be written', async () => {
  const { services } = await renderExport();
  jest
    .spyOn(services.fileStore, 'writeExportFile')
    .mockRejectedValue(new Error('ENOSPC'));

  await pressShare();

  expect(await screen.findByText(/Couldn’t share the file/)).toBeOnTheScreen();
});
