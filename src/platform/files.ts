/** A GET request whose response is the file. It streams to disk, so its size is not bound by memory. */
export interface RemoteContent {
  url: string;
  headers: Record<string, string>;
}

export type ByteStream = ReadableStream<Uint8Array<ArrayBuffer>>;

export interface ShareableFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer> | RemoteContent | ByteStream;
}

export interface Files {
  /** Write `file` to a temporary directory and open the share sheet for it. */
  shareFile(file: ShareableFile): Promise<void>;
  /** Delete the temporary copies, which hold the user's data. */
  clearSharedFiles(): void;
}

export function isRemoteContent(content: ShareableFile['content']): content is RemoteContent {
  return typeof content === 'object' && 'url' in content;
}

export function isByteStream(content: ShareableFile['content']): content is ByteStream {
  return typeof content === 'object' && 'pipeTo' in content;
}
