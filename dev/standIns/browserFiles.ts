import { isByteStream, isRemoteContent, type Files, type ShareableFile } from '@/platform/files';

async function loadBlob({ content, mimeType }: ShareableFile): Promise<Blob> {
  if (isByteStream(content)) return new Response(content, { headers: { 'Content-Type': mimeType } }).blob();
  if (!isRemoteContent(content)) return new Blob([content], { type: mimeType });
  const response = await fetch(content.url, { headers: content.headers });
  if (!response.ok) throw new Error(`Download failed with status ${response.status}`);
  return response.blob();
}

const objectUrls: string[] = [];

/** A browser download stands in for the share sheet. */
export const browserFiles: Files = {
  async shareFile(file) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await loadBlob(file));
    link.download = file.name;
    link.click();
    objectUrls.push(link.href);
  },

  clearSharedFiles() {
    objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
  },
};
