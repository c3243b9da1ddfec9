export const orderDetailRoutes = [];
