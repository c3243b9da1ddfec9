import {JsonStorage} from './JsonStorage';

/** Copies of server data. Signing out clears them. */
export function openCacheStorage(storage, userId, businessId) {
  return new JsonStorage(storage, `cache/${userId}/${businessId}/`);
}

/** What exists only on this phone: the outbox and carts. Signing out keeps it for this user. */
export function openLocalStorage(storage, userId, businessId) {
  return new JsonStorage(storage, `local/${userId}/${businessId}/`);
}

/** Resolves with the ids of the businesses for which the user has local storage. */
export async function listLocalBusinessIds(storage, userId) {
  const keys = await new JsonStorage(storage, `local/${userId}/`).listKeys();
  return [...new Set(keys.map(key => key.split('/')[0]))];
}
