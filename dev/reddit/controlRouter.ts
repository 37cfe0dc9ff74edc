import { json, type Request, type RequestHandler, Router } from 'express';
import { prettifyError, ZodError } from 'zod';

import type { SimulatorControls } from './controls';

/** Sends the result of `run` as JSON. The controls reject invalid input with a ZodError or a RangeError. */
function createHandler(run: (request: Request<{ id: string }>) => unknown): RequestHandler<{ id: string }> {
  return (request, response) => {
    try {
      response.json(run(request) ?? {});
    } catch (error) {
      if (error instanceof ZodError) response.status(400).json({ error: prettifyError(error) });
      else if (error instanceof RangeError) response.status(400).json({ error: error.message });
      else throw error;
    }
  };
}

type Route = [method: 'get' | 'post' | 'patch' | 'delete', path: string, run: Parameters<typeof createHandler>[0]];

export function createControlRouter(controls: SimulatorControls): Router {
  const routes: Route[] = [
    ['get', '/state', () => controls.getState()],
    ['patch', '/behavior', ({ body }) => controls.configure(body)],
    ['post', '/reset', () => controls.reset()],
    ['get', '/requests', () => controls.requests],
    ['post', '/faults', ({ body }) => ({ id: controls.addFault(body).id })],
    ['post', '/faults/:id/release', ({ params }) => controls.releaseFault(Number(params.id))],
    ['delete', '/faults', () => controls.clearFaults()],
    ['post', '/tokens', ({ body }) => controls.issueTokens(body?.login)],
    ['post', '/tokens/expire', ({ body }) => controls.expireAccessTokens(body?.login)],
    ['post', '/tokens/revoke', ({ body }) => controls.revokeTokens(body?.login)],
    ['post', '/logins', ({ body }) => controls.addLogin(body)],
    ['get', '/logins/:id', ({ params }) => controls.getLogin(params.id)],
    ['get', '/accounts/:id/entities', ({ params }) => controls.listEntities(params.id)],
    ['patch', '/accounts/:id', ({ params, body = {} }) => controls.changeAccount(params.id, body)],
    ['patch', '/entities/:id', ({ params, body = {} }) => controls.changeEntity(params.id, body)],
    ['post', '/entities/:id/records', ({ params, body }) => controls.addRecords(params.id, body)],
  ];
  const router = Router().use(json({ limit: '10mb' }));
  for (const [method, path, run] of routes) router[method](path, createHandler(run));
  return router;
}
