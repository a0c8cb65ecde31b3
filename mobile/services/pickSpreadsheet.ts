import { getDocumentAsync } from 'expo-document-picker';

export interface PickedFile {
  name: string;
  size?: number;
  /** For a multipart body. */
  part: Blob;
}

/** Offers every file, since phones and mail programs give a CSV file many different types. */
export async function pickSpreadsheet(): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return undefined;
  const { name, size, uri, file } = asset;
  // A browser gives the file itself. React Native streams it from `uri`, which the DOM's types do not know.
  return { name, size, part: file ?? ({ uri, name: 'import', type: 'application/octet-stream' } as unknown as Blob) };
}
