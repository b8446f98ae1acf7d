import { VENUE_RADIUS_M } from '../../rules/limits.js';
import { languageOf } from './refusal.js';

export const ID = { type: 'string', pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$' };
export const TEXT = { type: 'string' };
export const FLAG = { type: 'boolean' };
export const DIGITS = { type: 'string', pattern: '^[0-9]{1,15}$' };
export const LATITUDE = { type: 'number', minimum: -90, maximum: 90 };
export const LONGITUDE = { type: 'number', minimum: -180, maximum: 180 };
export const RADIUS = { type: 'integer', minimum: VENUE_RADIUS_M.min, maximum: VENUE_RADIUS_M.max };
export const oneOf = (...choices) => ({ type: 'string', enum: choices });

/** A field that may be left out or null. */
export const optional = (schema) => ({
  ...schema,
  nullable: true,
  ...(schema.enum && { enum: [...schema.enum, null] }),
});

const objectOf = (properties) => ({
  type: 'object',
  properties,
  required: Object.keys(properties).filter((name) => !properties[name].nullable),
  additionalProperties: false,
});

/**
 * Declares a route: `route('POST /posts/:id/comments', { body, query, access, limit }, (hena, request) => reply)`.
 * Path parameters are ids. `access` is 'member' unless given; `limit` names a rate limit spent per account.
 * A reply is an object, or bytes, which are JSON unless given a type. Any other option goes to Fastify.
 */
export function route(signature, { body, query, access = 'member', limit, ...options }, handle) {
  const [method, url] = signature.split(' ');
  const ids = [...url.matchAll(/:(\w+)/g)].map(([, name]) => [name, ID]);
  const schema = {
    ...(ids.length > 0 && { params: objectOf(Object.fromEntries(ids)) }),
    ...(query && { querystring: objectOf(query) }),
    ...(body && { body: objectOf(body) }),
  };
  return { method, url, schema, access, limit, handle, options };
}

/** Adds routes to Fastify. `admit(hena, request, access)` gives the viewer or throws, before any body is read. */
export function mountRoutes(http, hena, routes, admit) {
  http.decorateRequest('viewer', null);
  for (const { method, url, schema, access, limit, handle, options } of routes) {
    async function onRequest(request) {
      request.viewer = await admit(hena, request.headers.authorization, access);
      request.viewer.language = languageOf(request.headers['accept-language']);
      await hena.spend('requests', request.viewer.id);
      if (limit) await hena.spend(limit, request.viewer.id);
    }
    async function handler(request, reply) {
      const body = await handle(hena, request, reply);
      if (Buffer.isBuffer(body) && !reply.hasHeader('content-type')) reply.type('application/json; charset=utf-8');
      return body ?? {};
    }
    http.route({
      ...options,
      method,
      url,
      schema,
      config: { access },
      onRequest: access === 'open' ? undefined : onRequest,
      handler,
    });
  }
}
