import { Done, route } from './route';

export const healthRoutes = {
  alive: route({
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Whether the process is up',
    response: Done,
  }),
};
