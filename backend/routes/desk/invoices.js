export const invoiceRoutes = async () => {};
