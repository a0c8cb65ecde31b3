export const photos = {
  take: 'Take photo',
  choose: 'Choose from gallery',
  photo: 'Photo {{number}}',
  remove: 'Remove photo {{number}}',
  uploading: 'Uploading photo',
  unsent: 'Photos not uploaded yet: {{count}}.',
  unreadable: 'This file could not be read as a photo. Choose another.',
  cameraDenied: 'This app is not allowed to use the camera. Allow it in settings, or choose from the gallery.',
  openSettings: 'Open settings',
};
