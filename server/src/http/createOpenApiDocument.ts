import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { PHOTO_PATH } from '../market/photos/photoRoute.ts';
import type { Route } from './defineRoute.ts';
import { PROBLEM_TYPES, type ProblemCode, problemSchema } from './problems.ts';

type OpenApiDocument = ReturnType<OpenApiGeneratorV31['generateDocument']>;

export function createOpenApiDocument(routes: readonly Route[]): OpenApiDocument {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  for (const route of routes) {
    registry.registerPath(describeRoute(route));
  }
  registry.registerPath(PHOTO_PATH);
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Lotlight API', version: '1.0.0' },
  });
}

function describeRoute(route: Route): RouteConfig {
  const { params, query, headers, body } = route.request;
  return {
    method: route.method,
    path: route.path,
    operationId: route.operationId,
    summary: route.summary,
    security: route.isPublic ? [] : [{ session: [] }],
    request: {
      params,
      query,
      headers,
      body: body && { required: true, content: { 'application/json': { schema: body } } },
    },
    responses: { ...describeSuccess(route.response), ...describeProblems(route) },
  };
}

function describeSuccess(schema: z.ZodType): RouteConfig['responses'] {
  return schema instanceof z.ZodVoid
    ? { 204: { description: 'No content' } }
    : { 200: { description: 'OK', content: { 'application/json': { schema } } } };
}

function describeProblems({ isPublic, problems = [] }: Route): RouteConfig['responses'] {
  const codes: ProblemCode[] = ['invalidRequest', 'rateLimited', ...problems];
  if (!isPublic) {
    codes.push('unauthenticated');
  }
  const statuses = new Set(codes.map(code => PROBLEM_TYPES[code].status));
  const responses: RouteConfig['responses'] = {};
  for (const status of statuses) {
    responses[status] = {
      description: codes.filter(code => PROBLEM_TYPES[code].status === status).join(', '),
      content: { 'application/problem+json': { schema: problemSchema } },
    };
  }
  return responses;
}
