/** @import {CourierAccountList, CourierAccountPublic, TrackedCouriers} from './schema' */

/** @returns {Promise<TrackedCouriers>} */
export const listTrackedCouriers = client => client.get('/couriers/tracked');

/** @returns {Promise<CourierAccountList>} */
export const listCourierAccounts = client => client.get('/couriers/accounts');

/** @returns {Promise<CourierAccountPublic>} */
export const saveCourierAccount = (client, provider, credentials) =>
  client.put(`/couriers/accounts/${provider}`, {credentials});

export const deleteCourierAccount = (client, provider) =>
  client.delete(`/couriers/accounts/${provider}`);
