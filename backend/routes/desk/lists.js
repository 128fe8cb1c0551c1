export const listRoutes = async () => {};
