export const programRoutes = [];
