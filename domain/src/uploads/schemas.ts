import { z } from 'zod';
import { id } from '../fields';

export const uploadPurposes = ['product', 'post', 'program', 'logo', 'shelf', 'survey', 'chat'] as const;
export type UploadPurpose = (typeof uploadPurposes)[number];

export const UploadQuery = z.object({ purpose: z.enum(uploadPurposes), id: id.optional() });
export type UploadQuery = z.infer<typeof UploadQuery>;

export const Upload = z.object({ id, url: z.string(), width: z.number(), height: z.number() });
export type Upload = z.infer<typeof Upload>;

export const ImageQuery = z.object({ size: z.enum(['full', 'thumb']).default('full') });

export const thumbnailUrl = (url: string): string => `${url}?size=thumb`;
