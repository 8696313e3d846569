import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';

import { assertMatchesSchema, getOperation } from './contract';

class Reply {
  constructor(status, body) {
    this.status = status;
    this.body = body;
  }
}

export const NETWORK_ERROR = new Reply(null, null);

export const buildRefusal = (code, details = {}, status = 409) =>
  new Reply(status, { code, message: code, details });
export const buildPage = (items, nextCursor = null) => ({ items, nextCursor });

const getJsonSchema = (declaration) => declaration?.content?.['application/json']?.schema;

/** Answers the app's HTTP calls, and checks every request and response body against openapi.json. */
export function createInMemoryServer() {
  const routes = new Map();
  const requests = [];
  const violations = [];

  const listRequests = (route) => requests.filter((request) => request.route === route);

  function findRoute(method, path) {
    const matchesPath = (route) =>
      new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`).test(`${method} ${path}`);
    const route = routes.has(`${method} ${path}`)
      ? `${method} ${path}`
      : [...routes.keys()].find(matchesPath);
    if (!route) throw new Error(`no route is set for ${method} ${path}`);
    return route;
  }

  async function buildReply({ method, url, data, params = {}, headers }) {
    const route = findRoute(method.toUpperCase(), url);
    const { requestBody, responses } = getOperation(...route.split(' '));
    const request = {
      route,
      path: url,
      params,
      headers,
      body: typeof data === 'string' ? JSON.parse(data) : data,
    };
    requests.push(request);
    if (getJsonSchema(requestBody))
      assertMatchesSchema(getJsonSchema(requestBody), request.body, `request to ${route}`);

    const handler = routes.get(route);
    const result = typeof handler === 'function' ? await handler(request) : handler;
    const reply = result instanceof Reply ? result : new Reply(Number(Object.keys(responses)[0]), result);
    const responseSchema = getJsonSchema(responses[reply.status] ?? responses.default);
    if (reply !== NETWORK_ERROR && responseSchema)
      assertMatchesSchema(responseSchema, reply.body, `response of ${route}`);
    return reply;
  }

  new MockAdapter(axios).onAny().reply(async (config) => {
    const reply = await buildReply(config).catch((error) => {
      violations.push(error.message);
      return NETWORK_ERROR;
    });
    if (reply === NETWORK_ERROR) throw new Error('Network Error');
    return [reply.status, reply.body];
  });

  return {
    violations,

    /** `handlers` maps 'METHOD /path/{parameter}' to a body, a refusal, or a function of the request giving one. */
    setRoutes(handlers) {
      Object.entries(handlers).forEach(([route, handler]) => routes.set(route, handler));
    },

    listRequests,
    listRequestBodies: (route) => listRequests(route).map((request) => request.body),
    getLastRequest: (route) => listRequests(route).at(-1),
  };
}
