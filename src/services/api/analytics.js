/** @import {Analytics} from './schema' */

/**
 * @param {{period: string, date: string, currency: string}} query
 * @returns {Promise<Analytics>}
 */
export const getAnalytics = (client, query) => client.get('/analytics', query);
