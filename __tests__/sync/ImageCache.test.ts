import { FakeFileStore } from '../../dev/standIns/FakeFileStore';
import { ImageCache } from '../../src/sync/ImageCache';

const MEDIA_URLS = [
  '/media/a.png',
  '/media/b.png',
  '/media/c.png',
  '/media/d.png',
];

let fileStore: FakeFileStore;
let downloadImage: jest.SpyInstance;

beforeEach(() => {
  fileStore = new FakeFileStore();
  downloadImage = jest.spyOn(fileStore, 'downloadImage');
});

function createImageCache() {
  return new ImageCache(
    { apiBaseUrl: 'http://127.0.0.1', fileStore },
    jest.fn(),
  );
}

function downloadImages(shouldContinue = () => true) {
  return createImageCache().downloadMissingImages(MEDIA_URLS, shouldContinue);
}

test('a stored image is not downloaded again after a restart', async () => {
  await downloadImages();

  await downloadImages();

  expect(downloadImage).toHaveBeenCalledTimes(MEDIA_URLS.length);
});

test('one failed download is reported and blocks no other', async () => {
  downloadImage.mockRejectedValueOnce(new Error('Status 404'));

  await expect(downloadImages()).rejects.toThrow('Status 404');

  expect([...fileStore.images.keys()]).toEqual(['b.png', 'c.png', 'd.png']);
});

test('a pass ends after three failures', async () => {
  downloadImage.mockRejectedValue(new Error('Network failure'));

  await expect(downloadImages()).rejects.toThrow();

  expect(downloadImage).toHaveBeenCalledTimes(3);
});

test('three missing images do not block the next pass', async () => {
  const imageCache = createImageCache();
  downloadImage.mockRejectedValue(new Error('Status 404'));
  const runPass = () =>
    imageCache.downloadMissingImages(MEDIA_URLS, () => true).catch(() => {});
  await runPass();

  await runPass();

  expect(downloadImage).toHaveBeenCalledWith(expect.anything(), 'd.png');
});

test('a pass ends when shouldContinue returns false', async () => {
  await downloadImages(() => fileStore.images.size < 1);

  expect([...fileStore.images.keys()]).toEqual(['a.png']);
});
