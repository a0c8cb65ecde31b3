import type { Spanish } from '../languages';

export const photos: Spanish['photos'] = {
  take: 'Tomar foto',
  choose: 'Elegir de la galería',
  photo: 'Foto {{number}}',
  remove: 'Quitar foto {{number}}',
  uploading: 'Subiendo foto',
  unsent: 'Fotos por subir: {{count}}.',
  unreadable: 'Este archivo no se pudo leer como foto. Elige otro.',
  tooLarge: 'Esta foto supera los {{megabytes}} MB o los {{megapixels}} megapíxeles. Elige una más pequeña.',
  open: 'Ampliar foto {{number}}',
  position: 'Foto {{number}} de {{total}}',
  previous: 'Foto anterior',
  next: 'Foto siguiente',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  failed: 'No se pudo cargar esta foto',
  cameraDenied: 'La app no tiene permiso para usar la cámara. Dáselo en los ajustes o elige de la galería.',
  openSettings: 'Abrir ajustes',
};
