import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

export type PhotoSource = 'camera' | 'gallery';

/** The chosen photos: none if the person backed out. */
export async function pickPhotos(source: PhotoSource, most: number): Promise<ImagePickerAsset[] | 'camera-denied'> {
  // The system's gallery picker hands over only what is chosen, so it needs no permission.
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'camera-denied';
  const { assets } =
    source === 'camera'
      ? await launchCameraAsync({ mediaTypes: 'images' })
      : await launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: most > 1,
          selectionLimit: most,
        });
  // A browser's file dialog ignores the limit.
  return (assets ?? []).slice(0, most);
}
