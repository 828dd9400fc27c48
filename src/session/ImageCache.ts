import type { Services } from '../services/services';

/** Media URLs are content-addressed, so the last segment identifies the image. */
function getFileName(mediaUrl: string): string {
  return mediaUrl.slice(mediaUrl.lastIndexOf('/') + 1);
}

/** Keeps hall images as files, which the system does not purge. */
export class ImageCache {
  constructor(
    private readonly services: Pick<Services, 'apiBaseUrl' | 'fileStore'>,
    private readonly onDownloaded: (mediaUrl: string) => void,
  ) {}

  /** Returns the URI of the downloaded file, or else the URL on the server. */
  async resolveUri(mediaUrl: string): Promise<string> {
    const { apiBaseUrl, fileStore } = this.services;
    return (
      (await fileStore.findImageUri(getFileName(mediaUrl))) ??
      apiBaseUrl + mediaUrl
    );
  }

  async downloadIfMissing(mediaUrl: string): Promise<void> {
    const { apiBaseUrl, fileStore } = this.services;
    const fileName = getFileName(mediaUrl);
    if ((await fileStore.findImageUri(fileName)) === null) {
      await fileStore.downloadImage(apiBaseUrl + mediaUrl, fileName);
      this.onDownloaded(mediaUrl);
    }
  }
}
