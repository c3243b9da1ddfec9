/** @import {CourierAccountList, TrackedCouriers} from './schema' */

/** @returns {Promise<TrackedCouriers>} */
export const listTrackedCouriers = client => client.get('/couriers/tracked');

/** @returns {Promise<CourierAccountList>} */
export const listCourierAccounts = client => client.get('/couriers/accounts');
