import { Directory, File, Paths } from 'expo-file-system';

// The system may empty the cache, where pickers leave their files. It leaves the documents alone.
const folderOf = (personId: string): Directory => new Directory(Paths.document, 'photos', personId);
const fileOf = (personId: string, id: string): File => new File(folderOf(personId), `${id}.jpg`);

export async function saveCopy(personId: string, id: string, jpegUri: string): Promise<void> {
  folderOf(personId).create({ intermediates: true, idempotent: true });
  await new File(jpegUri).copy(fileOf(personId, id));
}

/** An address to show or upload the copy from, if the device has one. */
export async function findCopy(personId: string, id: string): Promise<string | undefined> {
  const file = fileOf(personId, id);
  return file.exists ? file.uri : undefined;
}

export async function removeCopy(personId: string, id: string): Promise<void> {
  const file = fileOf(personId, id);
  if (file.exists) file.delete();
}

export async function listCopies(personId: string): Promise<string[]> {
  const folder = folderOf(personId);
  return folder.exists ? folder.list().map(({ name }) => name.replace('.jpg', '')) : [];
}
