export const limits = {
  dish: 120,
  note: 2000,
  photos: 30,
  photoText: 120,
  placeName: 200,
  address: 300,
  listName: 40,
  entryNote: 2000,
  message: 200,
  nearbyMetres: 3000,
} as const;
