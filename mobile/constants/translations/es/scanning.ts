import type { Spanish } from '../languages';

export const scanning: Spanish['scanning'] = {
  scan: 'Escanear código',
  hint: 'Mantén el código de barras recto, dentro del marco.',
  denied:
    'La app no tiene permiso para usar la cámara. Dáselo en los ajustes o escribe el número bajo el código de barras.',
  failed: 'No se pudo iniciar la cámara. Escribe el número bajo el código de barras.',
};
