export const scanning = {
  scan: 'Scan a barcode',
  hint: 'Hold the barcode level, inside the frame.',
  denied: 'This app is not allowed to use the camera. Allow it in settings, or type the number under the barcode.',
  failed: 'The camera could not start. Type the number under the barcode instead.',
};
