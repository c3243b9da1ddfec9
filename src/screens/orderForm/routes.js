export const orderFormRoutes = [];
