/** The text colour of each stock level that needs the seller's attention. */
export const STOCK_COLORS = {low: 'amber', soldOut: 'red', negative: 'red'};
