import type { PhotoRef } from '@/lib/base/types';

/** Joins review `r` to its cover, or to its first photo if another phone deleted the cover. */
export const JOIN_COVER = `LEFT JOIN photos cover ON cover.id = coalesce(
  (SELECT id FROM photos WHERE id = r.coverPhotoId AND deletedAt IS NULL),
  (SELECT id FROM photos WHERE reviewId = r.id AND deletedAt IS NULL ORDER BY position, id LIMIT 1))`;

export const COVER_COLUMNS = 'cover.pictureId, cover.remoteKey';

export type CoverColumns = { pictureId: string | null; remoteKey: string | null };

export const coverFrom = ({ pictureId, remoteKey }: CoverColumns): PhotoRef | null =>
  pictureId ? { pictureId, remoteKey } : null;
