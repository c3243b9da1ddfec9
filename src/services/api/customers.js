/** @import {CustomerPage, CustomerPublic, CustomerSuggestions, OrderPage} from './schema' */

/** @returns {Promise<CustomerPage>} */
export const listCustomers = (client, query) => client.get('/customers', query);

/** @returns {Promise<CustomerPublic>} */
export const getCustomer = (client, customerId) =>
  client.get(`/customers/${customerId}`);

/** @returns {Promise<OrderPage>} */
export const listCustomerOrders = (client, customerId, query) =>
  client.get(`/customers/${customerId}/orders`, query);

/** @returns {Promise<CustomerSuggestions>} */
export const suggestCustomers = (client, query) =>
  client.get('/customers/suggestions', query);
