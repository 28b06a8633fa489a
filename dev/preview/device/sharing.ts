import type { Sharing } from '@/device/types';

function downloadFile(content: BlobPart, fileName: string, type: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = fileName;
  link.click();
}

/** A download stands in for the share sheet. A PDF arrives as its HTML, ready to print. */
export const sharing: Sharing = {
  deleteSharedFile: () => undefined,
  shareText: async (text) => downloadFile(text, 'message.txt', 'text/plain'),
  sharePdf: async (html, fileName) => downloadFile(html, `${fileName}.html`, 'text/html'),
  shareFile: async (content, fileName, mimeType) =>
    downloadFile(new Uint8Array(content), fileName, mimeType),
};
