/** @import {CashDrawerUpdate, DailySummary} from './schema' */

/** @returns {Promise<DailySummary>} */
export const getDailySummary = (client, date) =>
  client.get('/daily-summary', {date});

/**
 * @param {CashDrawerUpdate} request
 * @returns {Promise<DailySummary>}
 */
export const updateCashDrawer = (client, {date, currency}, request) =>
  client.patch(`/daily-summary/${date}/cash-drawers/${currency}`, request);
