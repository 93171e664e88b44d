import { Done, route } from './route';

export const healthRoutes = {
  alive: route({
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Whether the process is up',
    response: Done,
  }),
  ready: route({
    method: 'GET',
    path: '/health/ready',
    access: 'public',
    summary: 'Whether the process can serve: 503 while it cannot reach the database',
    response: Done,
  }),
};
