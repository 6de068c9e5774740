import { fold } from '@/lib/base/text';
import type { List, ListEntry, Photo, Place, Review, Stored, SyncMarks } from '@/lib/base/types';
import { defineTable, type Columns } from './table';

const syncMarks: Columns<SyncMarks> = { ownerId: 'plain', updatedAt: 'plain', deviceId: 'plain', dirty: 'flag' };

const placeColumns: Columns<Place> = {
  id: 'plain',
  providerId: 'plain',
  name: 'plain',
  lat: 'plain',
  lng: 'plain',
  address: 'plain',
  category: 'plain',
  hours: 'json',
  timezone: 'plain',
  closedPermanently: 'flag',
  source: 'plain',
  original: 'json',
  sharedBy: 'plain',
  deletedAt: 'plain',
};
const foldedName = (place: Place) => fold(place.name);

export const placesTable = defineTable<Stored<Place>>('places', { ...placeColumns, ...syncMarks }, foldedName);

export const seenPlacesTable = defineTable<Place>('seenPlaces', placeColumns, foldedName);

export const reviewsTable = defineTable<Stored<Review>>(
  'reviews',
  {
    id: 'plain',
    placeId: 'plain',
    dish: 'plain',
    note: 'plain',
    verdict: 'plain',
    visitedOn: 'plain',
    published: 'flag',
    audience: 'plain',
    coverPhotoId: 'plain',
    createdAt: 'plain',
    deletedAt: 'plain',
    ...syncMarks,
  },
  (review) => fold(`${review.dish} ${review.note}`),
);

export const photosTable = defineTable<Stored<Photo>>('photos', {
  id: 'plain',
  reviewId: 'plain',
  position: 'plain',
  pictureId: 'plain',
  remoteKey: 'plain',
  uploadState: 'plain',
  deletedAt: 'plain',
  ...syncMarks,
});

export const listsTable = defineTable<Stored<List>>('lists', {
  id: 'plain',
  name: 'plain',
  icon: 'plain',
  position: 'plain',
  deletedAt: 'plain',
  ...syncMarks,
});

export const listEntriesTable = defineTable<Stored<ListEntry>>('listEntries', {
  id: 'plain',
  listId: 'plain',
  placeId: 'plain',
  note: 'plain',
  tips: 'json',
  addedAt: 'plain',
  removedAt: 'plain',
  ...syncMarks,
});
