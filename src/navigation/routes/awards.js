export const awardRoutes = [];
