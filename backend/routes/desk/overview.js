export const overviewRoutes = async app => {
  app.get('/', (request, reply) => reply.page('overview', {title: 'Overview'}));
};
