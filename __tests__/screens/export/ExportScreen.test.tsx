import {
  fireEventAsync,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import { storeAssessments } from '../../../src/db/assessmentSyncRepository';
import { enqueueWrites } from '../../../src/db/outboxRepository';
import { assessmentDrafts } from '../../../src/db/schema';
import { ExportScreen } from '../../../src/screens/export/ExportScreen';
import { systemShareSheet } from '../../../src/services/native/systemShareSheet';
import {
  buildAssessment,
  buildAuthor,
  buildContent,
} from '../../support/assessments';
import { renderWithSession } from '../../support/renderWithSession';

const mockOpenShareSheet = jest.fn();
jest.mock('react-native-share', () => ({
  open: options => mockOpenShareSheet(options),
}));

const COLLEAGUE_ROW = buildAssessment({
  recruiterId: 'colleague',
  walkUpName: 'Mei Larsen',
});

function renderExport(
  rows = [buildAssessment()],
  seed = async _transaction => {},
) {
  return renderWithSession(<ExportScreen />, {
    user: buildAuthor(),
    seed: async transaction => {
      await storeAssessments(transaction, rows);
      await seed(transaction);
    },
  });
}

async function selectOption(name) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

async function getSharedText({ fileStore }) {
  await waitFor(() => expect(fileStore.exportFiles.size).toBe(1));
  return Buffer.from([...fileStore.exportFiles.values()][0]).toString();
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

test("starts on the team's rows when the user has none", async () => {
  await renderExport([COLLEAGUE_ROW]);

  expect(await screen.findByText('1 assessment')).toBeOnTheScreen();
});

test('says how many team rows "Mine" leaves out', async () => {
  await renderExport([buildAssessment(), COLLEAGUE_ROW]);

  expect(
    await screen.findByText('Leaves out 1 team assessment'),
  ).toBeOnTheScreen();
});

test('remembers the choice of rows', async () => {
  const { session } = await renderExport([buildAssessment(), COLLEAGUE_ROW]);
  await selectOption('Whole team');

  session.queryClient.clear();
  screen.rerender(<ExportScreen key="reopened" />);

  expect(await screen.findByText('2 assessments')).toBeOnTheScreen();
});

test('keeps "Add contact details" on when the rows change', async () => {
  await renderExport();
  await selectOption('Whole team');
  await fireEventAsync(screen.getByRole('switch'), 'valueChange', true);

  await selectOption('Mine');

  expect(
    await screen.findByRole('switch', { checked: true }),
  ).toBeOnTheScreen();
});

test('names unsaved changes that the file lacks', async () => {
  const row = buildAssessment();
  await renderExport([row], transaction =>
    transaction
      .insert(assessmentDrafts)
      .values({ ...row, content: buildContent({ overall: 1 }) }),
  );

  expect(
    await screen.findByText(
      'Not in the file: unsaved changes to 1 assessment.',
    ),
  ).toBeOnTheScreen();
});

describe('with an unsent assessment of a former exhibitor', () => {
  const formerRow = buildAssessment({
    exhibitorId: 'former',
    walkUpName: 'Noor Rahman',
  });

  function renderWithFormerRow() {
    return renderExport([buildAssessment(), formerRow], transaction =>
      enqueueWrites(transaction, 'assessment', [formerRow.id]),
    );
  }

  test("keeps it out of the current exhibitor's file", async () => {
    const { services } = await renderWithFormerRow();

    await pressShare();

    expect(await getSharedText(services)).not.toContain('Noor Rahman');
  });

  test('shares it in a file of its own', async () => {
    const { services } = await renderWithFormerRow();

    await userEvent.press(await screen.findByText('Share separately'));

    expect((await getSharedText(services)).split('\r\n').slice(1)).toEqual([
      expect.stringMatching(/^Noor Rahman,/),
    ]);
  });
});
