import type { PhotoRef } from '@/lib/base/types';

/** Joins review `r` to its cover, or to its first photo if another phone deleted the cover. */
export const JOIN_COVER = `LEFT JOIN photos cover ON cover.id = coalesce(
  (SELECT id FROM photos WHERE id = r.coverPhotoId AND deletedAt IS NULL),
  (SELECT id FROM photos WHERE reviewId = r.id AND deletedAt IS NULL ORDER BY position, id LIMIT 1))`;

/** Joins place `p` to the cover of its latest visit that has a photo. */
export const JOIN_PLACE_COVER = `LEFT JOIN reviews r ON r.id = (
  SELECT id FROM reviews WHERE placeId = p.id AND published = 1 AND deletedAt IS NULL
    AND EXISTS (SELECT 1 FROM photos WHERE reviewId = reviews.id AND deletedAt IS NULL)
  ORDER BY visitedOn DESC, createdAt DESC, id DESC LIMIT 1) ${JOIN_COVER}`;

export const COVER_COLUMNS = 'cover.pictureId, cover.remoteKey';

export type CoverColumns = { pictureId: string | null; remoteKey: string | null };

export const coverFrom = ({ pictureId, remoteKey }: CoverColumns): PhotoRef | null =>
  pictureId ? { pictureId, remoteKey } : null;
