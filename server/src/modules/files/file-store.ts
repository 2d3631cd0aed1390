import { createWriteStream } from 'node:fs';
import { mkdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

export type FileVariant = 'original' | 'thumbnail';

export type FileStore = {
  getFilePath(storageKey: string, variant: FileVariant): string;
  /** Resolves once the content is flushed to disk. */
  writeFile(storageKey: string, variant: FileVariant, content: Readable): Promise<void>;
  /** Deletes every variant. */
  deleteFile(storageKey: string): Promise<void>;
};

export function createDiskFileStore(storageDirectory: string): FileStore {
  function getFilePath(storageKey: string, variant: FileVariant): string {
    return path.resolve(storageDirectory, variant, storageKey.slice(0, 2), storageKey);
  }

  return {
    getFilePath,
    async writeFile(storageKey, variant, content) {
      const filePath = getFilePath(storageKey, variant);
      await mkdir(path.dirname(filePath), { recursive: true });
      await pipeline(content, createWriteStream(filePath, { flush: true }));
    },
    async deleteFile(storageKey) {
      await rm(getFilePath(storageKey, 'original'), { force: true });
      await rm(getFilePath(storageKey, 'thumbnail'), { force: true });
    },
  };
}

/** Returns undefined when the file does not exist. */
export async function findFileSize(filePath: string): Promise<number | undefined> {
  try {
    return (await stat(filePath)).size;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ENOENT') {
      return undefined;
    }
    throw error;
  }
}
