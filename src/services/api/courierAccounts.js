/** @import {CourierAccountPublic} from './schema' */

/** @returns {Promise<CourierAccountPublic>} */
export const saveCourierAccount = (client, provider, credentials) =>
  client.put(`/couriers/accounts/${provider}`, {credentials});

export const deleteCourierAccount = (client, provider) =>
  client.delete(`/couriers/accounts/${provider}`);
