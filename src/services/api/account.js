/** @import {AccountUpdate, ChangePasswordRequest, DeleteAccountRequest, DeletionSummary, UserPublic} from './schema' */

/**
 * @param {AccountUpdate} request
 * @returns {Promise<UserPublic>}
 */
export const updateAccount = (client, request) =>
  client.patch('/account', request);

/** @param {ChangePasswordRequest} request */
export const changePassword = (client, request) =>
  client.post('/account/password', request);

/** @returns {Promise<DeletionSummary>} */
export const getDeletionSummary = client => client.get('/account/deletion');

/** @param {DeleteAccountRequest} request */
export const deleteAccount = (client, request) =>
  client.post('/account/deletion', request);
