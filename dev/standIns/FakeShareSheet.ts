import type {
  SharedFile,
  SharedText,
  ShareSheet,
} from '../../src/services/services';

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: SharedFile[] = [];
  readonly sharedTexts: SharedText[] = [];
  isAvailable = true;

  async shareFile(file: SharedFile): Promise<void> {
    if (!this.isAvailable) {
      throw new Error('The share sheet is unavailable.');
    }
    this.sharedFiles.push(file);
  }

  async shareText(text: SharedText): Promise<void> {
    this.sharedTexts.push(text);
  }
}
