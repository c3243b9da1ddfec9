/** @import {ProductSalesReport, StockMovementPage} from './schema' */

/** @returns {Promise<ProductSalesReport>} */
export const getProductSales = (client, productId) =>
  client.get(`/products/${productId}/sales`);

/** @returns {Promise<StockMovementPage>} */
export const listStockMovements = (client, productId, variationId, cursor) =>
  client.get(
    `/products/${productId}/variations/${variationId}/stock-movements`,
    {cursor},
  );
