import sharp from 'sharp';

export const plainImage = (width = 8, height = 8, background = 'red') =>
  sharp({ create: { width, height, channels: 4, background } });

export function formWith(bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), 'photo.jpg');
  return form;
}

export const newUpload = async (as, purpose = 'product') =>
  as.ok(`POST /uploads?purpose=${purpose}`, formWith(await plainImage().png().toBuffer()));
