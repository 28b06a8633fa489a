import type { FileStore } from '@/device/types';

const CACHE_NAME = 'preview-files';

async function readBlob(name: string): Promise<Blob> {
  const response = await caches.match(`/${name}`, { cacheName: CACHE_NAME });
  if (!response) throw new Error(`File ${name} does not exist`);
  return response.blob();
}

export const files: FileStore = {
  async importFile(sourceUri, name) {
    const blob = await (await fetch(sourceUri)).blob();
    await (await caches.open(CACHE_NAME)).put(`/${name}`, new Response(blob));
    return blob.size;
  },
  deleteCachedFile: async (sourceUri) => URL.revokeObjectURL(sourceUri),
  async readBytes(name, offset, length) {
    const blob = await readBlob(name);
    return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  },
  getFileUri: async (name) => URL.createObjectURL(await readBlob(name)),
  async deleteFile(name) {
    await (await caches.open(CACHE_NAME)).delete(`/${name}`);
  },
};
