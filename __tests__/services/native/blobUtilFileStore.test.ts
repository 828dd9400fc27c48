import { blobUtilFileStore } from '../../../src/services/native/blobUtilFileStore';

const IMAGE_URL = 'https://api.example.org/media/hall.png';
const IMAGE_RESPONSE = {
  status: 200,
  headers: { 'content-type': 'image/png' },
};

const mockFiles = new Map<string, string>();
const mockReceiveResponse = jest.fn();
const mockReportProgress = jest.fn();

jest.mock('expo-crypto', () => require('node:crypto'));

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { DocumentDir: '/app/files', CacheDir: '/app/cache' },
    exists: async path => mockFiles.has(path),
    // The iOS behavior: a string loses its leading byte order mark in the bridge.
    writeFile: async (path, content, encoding) =>
      mockFiles.set(
        path,
        Buffer.from(content.replace(/^\uFEFF/, ''), encoding).toString(),
      ),
    unlink: async path => mockFiles.delete(path),
    // The iOS behavior; Android overwrites.
    mv: async (source, target) => {
      if (mockFiles.has(target)) {
        throw new Error('An item with the same name already exists.');
      }
      mockFiles.set(target, mockFiles.get(source)!);
      mockFiles.delete(source);
    },
  },
  // The library writes the body and resolves whatever the status is.
  config: ({ path }) => ({
    fetch: () => {
      let rejectRequest;
      mockFiles.set(path, 'body');
      const request = new Promise((resolve, reject) => {
        rejectRequest = reject;
        mockReceiveResponse().then(
          responseInfo => resolve({ info: () => responseInfo }),
          reject,
        );
      });
      return Object.assign(request, {
        cancel: () => rejectRequest(new Error('canceled')),
        progress: listener => {
          mockReportProgress.mockImplementation(listener);
          return request;
        },
      });
    },
  }),
}));

beforeEach(() => mockFiles.clear());

test('writes an export to the cache directory and returns its encoded URI', async () => {
  const uri = await blobUtilFileStore.writeExportFile(
    'Fair #1 é.csv',
    Buffer.from('a,b'),
  );

  expect(uri).toBe('file:///app/cache/exports/Fair%20%231%20%C3%A9.csv');
  expect(mockFiles.get('/app/cache/exports/Fair #1 é.csv')).toBe('a,b');
});

test('keeps the byte order mark of an export', async () => {
  await blobUtilFileStore.writeExportFile('a.csv', Buffer.from('\uFEFFrésumé'));

  expect(mockFiles.get('/app/cache/exports/a.csv')).toBe('\uFEFFrésumé');
});

test('finds no image before it is downloaded', async () => {
  expect(await blobUtilFileStore.findImageUri('hall.png')).toBeNull();
});

test.each(['content-type', 'Content-Type'])(
  'stores an image whose header is spelled %s',
  async headerName => {
    mockReceiveResponse.mockResolvedValue({
      status: 200,
      headers: { [headerName]: 'image/png' },
    });

    await blobUtilFileStore.downloadImage(IMAGE_URL, 'hall.png');

    expect(await blobUtilFileStore.findImageUri('hall.png')).toBe(
      'file:///app/files/images/hall.png',
    );
  },
);

test('keeps one file when an image is downloaded twice', async () => {
  mockReceiveResponse.mockResolvedValue(IMAGE_RESPONSE);
  await blobUtilFileStore.downloadImage(IMAGE_URL, 'hall.png');

  await blobUtilFileStore.downloadImage(IMAGE_URL, 'hall.png');

  expect([...mockFiles.keys()]).toEqual(['/app/files/images/hall.png']);
});

test.each([
  ['an error status', async () => ({ ...IMAGE_RESPONSE, status: 404 })],
  [
    'a captive portal',
    async () => ({ status: 200, headers: { 'Content-Type': 'text/html' } }),
  ],
  [
    'an interrupted download',
    () => Promise.reject(new Error('Download interrupted.')),
  ],
])('leaves no file after %s', async (_name, receiveResponse) => {
  mockReceiveResponse.mockImplementation(receiveResponse);

  await expect(
    blobUtilFileStore.downloadImage(IMAGE_URL, 'hall.png'),
  ).rejects.toThrow();

  expect(mockFiles.size).toBe(0);
});

describe('idle timeout', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('cancels a download that receives nothing for 15 seconds', async () => {
    mockReceiveResponse.mockReturnValue(new Promise(() => {}));
    const download = blobUtilFileStore.downloadImage(IMAGE_URL, 'hall.png');

    jest.advanceTimersByTime(15_000);

    await expect(download).rejects.toThrow('canceled');
  });

  test('completes a slow download that keeps receiving data', async () => {
    mockReceiveResponse.mockReturnValue(
      new Promise(resolve => setTimeout(resolve, 20_000, IMAGE_RESPONSE)),
    );
    const download = blobUtilFileStore.downloadImage(IMAGE_URL, 'hall.png');

    jest.advanceTimersByTime(10_000);
    mockReportProgress();
    jest.advanceTimersByTime(10_000);

    await expect(download).resolves.toBeUndefined();
  });
});
