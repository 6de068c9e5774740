import type { Photo, Place, Review } from '@/lib/base/types';
import type { Reader } from '@/lib/db/database';
import { readById, readWhere } from '@/lib/db/table';
import { photosTable, placesTable, reviewsTable } from '@/lib/db/tables';

export interface ReviewDetail extends Review {
  place: Place;
  photos: Photo[];
}

export async function readReview(db: Reader, id: string): Promise<ReviewDetail | null> {
  const review = await readById(db, reviewsTable, id);
  if (review?.deletedAt !== null) return null;
  const [place, photos] = await Promise.all([
    readById(db, placesTable, review.placeId),
    readWhere(db, photosTable, 'reviewId = ? AND deletedAt IS NULL ORDER BY position, id', [id]),
  ]);
  const cover = photos.find((photo) => photo.id === review.coverPhotoId) ?? photos.at(0);
  return place && { ...review, place, photos, coverPhotoId: cover?.id ?? null };
}
