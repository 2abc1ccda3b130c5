export const cacheRoutes = [];
