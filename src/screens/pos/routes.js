export const posRoutes = [];
