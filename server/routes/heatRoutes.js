export const heatRoutes = {};
