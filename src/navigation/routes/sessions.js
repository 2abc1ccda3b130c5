export const sessionRoutes = [];
