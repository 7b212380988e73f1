import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../../database/openDatabase.ts';
import { createListingStore } from '../listings/listingStore.ts';

export type PhotoWriter = (listingId: number, urls: string[]) => void;

/** Returns a function that replaces a listing's photos. A URL keeps its id, which phones cache. */
export function createPhotoWriter(catalog: Database): PhotoWriter {
  const connection = catalog.$client;
  const store = createListingStore(catalog);
  const deletePhotos = connection.prepare('DELETE FROM listing_photos WHERE listing_id = ?');
  const insertPhoto = connection.prepare(
    'INSERT INTO listing_photos (id, listing_id, sort_index, url) VALUES (?, ?, ?, ?)',
  );
  const updateFirstPhoto = connection.prepare('UPDATE listings SET photo_id = ? WHERE id = ?');

  return (listingId, urls) => {
    const idsByUrl = new Map(store.listPhotos(listingId).map(photo => [photo.url, photo.id]));
    if (isDeepStrictEqual([...idsByUrl.keys()], urls)) return;

    const photoIds = urls.map(url => idsByUrl.get(url) ?? randomUUID());
    deletePhotos.run(listingId);
    urls.forEach((url, index) => insertPhoto.run(photoIds[index], listingId, index, url));
    updateFirstPhoto.run(photoIds[0] ?? null, listingId);
  };
}
