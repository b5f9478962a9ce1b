import { type ByteStream, type Files, isByteStream, type ShareableFile } from '@/platform/files';

async function readText(stream: ByteStream): Promise<string> {
  const decoder = new TextDecoder();
  let text = '';
  await stream.pipeTo(new WritableStream({ write: (chunk) => void (text += decoder.decode(chunk, { stream: true })) }));
  return text;
}

export class FakeFiles implements Files {
  /** A streamed file is listed once it is complete, with its content as text. */
  sharedFiles: ShareableFile[] = [];
  /** While set, `shareFile` rejects with it. */
  error: Error | null = null;

  async shareFile(file: ShareableFile): Promise<void> {
    if (this.error) throw this.error;
    this.sharedFiles.push(isByteStream(file.content) ? { ...file, content: await readText(file.content) } : file);
  }

  clearSharedFiles(): void {
    this.sharedFiles = [];
  }
}
