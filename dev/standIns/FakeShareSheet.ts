import type {
  SharedFile,
  SharedText,
  ShareSheet,
} from '../../src/services/services';

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: SharedFile[] = [];
  readonly sharedTexts: SharedText[] = [];

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
  }

  async shareText(text: SharedText): Promise<void> {
    this.sharedTexts.push(text);
  }
}
