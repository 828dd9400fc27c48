import type { FileStore } from '../../src/services/services';

/** Records files in memory. A download makes no request. */
export class FakeFileStore implements FileStore {
  /** Content by URI. */
  readonly exportFiles = new Map<string, Uint8Array>();
  /** Source URL by file name, in download order. */
  readonly images = new Map<string, string>();

  async writeExportFile(
    fileName: string,
    content: Uint8Array,
  ): Promise<string> {
    const uri = `file:///exports/${fileName}`;
    this.exportFiles.set(uri, content);
    return uri;
  }

  async deleteExportFiles(): Promise<void> {
    this.exportFiles.clear();
  }

  async downloadImage(url: string, fileName: string): Promise<void> {
    this.images.set(fileName, url);
  }

  async findImageUri(fileName: string): Promise<string | null> {
    return this.images.has(fileName) ? `file:///images/${fileName}` : null;
  }
}
