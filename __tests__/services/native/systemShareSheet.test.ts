import Share from 'react-native-share';

import { systemShareSheet } from '../../../src/services/native/systemShareSheet';

const FILE = {
  uri: 'file:///cache/notes.csv',
  fileName: 'notes.csv',
  mimeType: 'text/csv',
};

// The user dismisses every sheet. The library then rejects, unless `failOnCancel` is false.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true };
  }),
}));

test('shares a file by its URI and type', async () => {
  await systemShareSheet.shareFile(FILE);

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: FILE.uri, type: 'text/csv' }),
  );
});

test('resolves when the user dismisses the sheet for a file', async () => {
  await expect(systemShareSheet.shareFile(FILE)).resolves.toBeUndefined();
});

test('resolves when the user dismisses the sheet for a text', async () => {
  await expect(
    systemShareSheet.shareText({ subject: 'Thank you', message: 'Dear team' }),
  ).resolves.toBeUndefined();
});

test('rejects when the sheet cannot open', async () => {
  jest.mocked(Share.open).mockRejectedValueOnce(new Error('not_available'));

  await expect(systemShareSheet.shareFile(FILE)).rejects.toThrow(
    'not_available',
  );
});
