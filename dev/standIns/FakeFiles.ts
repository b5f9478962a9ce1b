import type { Files, ShareableFile } from '@/platform/files';

export class FakeFiles implements Files {
  sharedFiles: ShareableFile[] = [];
  /** While set, `shareFile` rejects with it. */
  error: Error | null = null;

  async shareFile(file: ShareableFile): Promise<void> {
    if (this.error) throw this.error;
    this.sharedFiles.push(file);
  }

  clearSharedFiles(): void {
    this.sharedFiles = [];
  }
}
