import { createStore, get, set } from 'idb-keyval';

import type { FileStore } from '../../src/services/services';

export class IndexedDbFileStore implements FileStore {
  /** Content of the export files, by URI. */
  readonly exportFiles = new Map<string, Uint8Array>();
  private readonly imageUris = new Map<string, string>();
  private readonly imageStore = createStore('images', 'images');

  async writeExportFile(
    fileName: string,
    content: Uint8Array,
  ): Promise<string> {
    const uri = `memory:///${fileName}`;
    this.exportFiles.set(uri, content);
    return uri;
  }

  async deleteExportFiles(): Promise<void> {
    this.exportFiles.clear();
  }

  async downloadImage(url: string, fileName: string): Promise<void> {
    const response = await fetch(url, { cache: 'no-store' });
    const image = await response.blob();
    if (response.status !== 200 || !image.type.startsWith('image/')) {
      throw new Error(
        `${url} returned status ${response.status} with type "${image.type}".`,
      );
    }
    await set(fileName, image, this.imageStore);
  }

  async findImageUri(fileName: string): Promise<string | null> {
    const image = await get<Blob>(fileName, this.imageStore);
    if (image && !this.imageUris.has(fileName)) {
      this.imageUris.set(fileName, URL.createObjectURL(image));
    }
    return this.imageUris.get(fileName) ?? null;
  }
}
