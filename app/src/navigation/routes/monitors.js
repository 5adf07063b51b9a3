export const monitorRoutes = [];
