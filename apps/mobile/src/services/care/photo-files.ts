import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from './photo-queue';

const EXTENSION = '.jpg';

/** In the documents folder, because the system may empty the cache before a photo has been sent. */
export function photoFilesOf(userId: string): PhotoFiles {
  const folder = new Directory(Paths.document, 'pet-photos', userId);
  const fileOf = (id: string): File => new File(folder, id + EXTENSION);
  return {
    list: async () => (folder.exists ? folder.list().map(({ name }) => name.replace(EXTENSION, '')) : []),
    uriOf: async (id) => (fileOf(id).exists ? fileOf(id).uri : undefined),
    read: async (id) => (fileOf(id).exists ? fileOf(id).base64() : undefined),
    write: async (id, base64) => {
      fileOf(id).create({ intermediates: true, overwrite: true });
      fileOf(id).write(base64, { encoding: 'base64' });
    },
    remove: async (id) => fileOf(id).delete(),
  };
}
