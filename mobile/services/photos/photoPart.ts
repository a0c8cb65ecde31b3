/** A JPEG on the device, as a part of a multipart body. React Native streams it from `uri`, which the DOM's types do not know. */
export function photoPart(uri: string): Promise<Blob> {
  return Promise.resolve({ uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
}
