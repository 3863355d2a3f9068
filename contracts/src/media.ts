import { z } from 'zod';

export const mediaVariantSchema = z.enum(['full', 'thumbnail']);
export type MediaVariant = z.infer<typeof mediaVariantSchema>;

export function getMediaPath(mediaId: string, variant: MediaVariant): string {
  return `/media/${mediaId}/${variant}`;
}
