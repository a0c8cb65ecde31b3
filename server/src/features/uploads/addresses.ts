export const URL_PREFIX = '/uploads/';

export const imageSizes = ['full', 'thumb'] as const;
export type ImageSize = (typeof imageSizes)[number];

export const fileNameOf = (id: string, size: ImageSize): string => `${id}.${size}.jpg`;
