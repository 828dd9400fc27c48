import { partition } from 'es-toolkit/array';

import type { Services } from '../services/services';

/** This many failures in one pass indicate that the network is down. */
const MAX_FAILURES_PER_PASS = 3;

/** Media URLs are content-addressed, so the last segment identifies the image. */
function getFileName(mediaUrl: string): string {
  return mediaUrl.slice(mediaUrl.lastIndexOf('/') + 1);
}

/** Keeps hall images and logos as files, which the system does not purge. */
export class ImageCache {
  private readonly storedUrls = new Set<string>();
  private readonly failedUrls = new Set<string>();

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

  /**
   * Downloads in order while `shouldContinue`, and throws if any download
   * failed. An image that failed before goes last, so that a few missing ones
   * cannot block the rest; the first of `mediaUrls` always stays first.
   */
  async downloadMissingImages(
    mediaUrls: string[],
    shouldContinue: () => boolean,
  ): Promise<void> {
    const [deferredUrls, otherUrls] = partition(
      mediaUrls.filter(url => !this.storedUrls.has(url)),
      url => this.failedUrls.has(url) && url !== mediaUrls[0],
    );
    const errors: unknown[] = [];
    for (const mediaUrl of [...otherUrls, ...deferredUrls]) {
      if (!shouldContinue() || errors.length === MAX_FAILURES_PER_PASS) {
        break;
      }
      try {
        await this.downloadIfMissing(mediaUrl);
      } catch (error) {
        this.failedUrls.add(mediaUrl);
        errors.push(error);
      }
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  private async downloadIfMissing(mediaUrl: string): Promise<void> {
    const { apiBaseUrl, fileStore } = this.services;
    const fileName = getFileName(mediaUrl);
    if ((await fileStore.findImageUri(fileName)) === null) {
      await fileStore.downloadImage(apiBaseUrl + mediaUrl, fileName);
      this.onDownloaded(mediaUrl);
    }
    this.storedUrls.add(mediaUrl);
  }
}
