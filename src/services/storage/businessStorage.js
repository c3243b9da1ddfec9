import {JsonStorage} from './JsonStorage';

/** Copies of server data. Signing out clears them. */
export function openCacheStorage(storage, userId, businessId) {
  return new JsonStorage(storage, `cache/${userId}/${businessId}/`);
}

/** What exists only on this phone: the outbox and carts. Signing out keeps it for this user. */
export function openLocalStorage(storage, userId, businessId) {
  return new JsonStorage(storage, `local/${userId}/${businessId}/`);
}
