import type { Request } from 'express';
import { z } from 'zod';
import type { Services } from '../services.ts';
import { authenticateRequest, type Authentication } from './authenticateRequest.ts';
import { ProblemError } from './problems.ts';
import type { RequestSchemas, RouteDeclaration } from './routeDeclaration.ts';

export interface Route extends RouteDeclaration {
  isPublic: boolean;
  /** Returns the response body, or a promise of it. */
  handleRequest(request: Request, services: Services): unknown;
}

type ParsedRequest<Schemas extends RequestSchemas> = z.output<ReturnType<typeof z.object<Schemas>>>;

interface RouteDefinition<
  Schemas extends RequestSchemas,
  ResponseSchema extends z.ZodType,
  Context,
> extends RouteDeclaration<Schemas, ResponseSchema> {
  /** The result is checked against `response` by the compiler only, and is sent as it is. */
  handle(
    request: ParsedRequest<Schemas> & Context,
    services: Services,
  ): z.output<ResponseSchema> | Promise<z.output<ResponseSchema>>;
}

/** Defines a route that requires a session. */
export function defineRoute<Schemas extends RequestSchemas, ResponseSchema extends z.ZodType>(
  definition: RouteDefinition<Schemas, ResponseSchema, Authentication>,
): Route {
  const requestSchema = z.object(definition.request);
  return {
    ...definition,
    isPublic: false,
    handleRequest(request, services) {
      const { user, sessionToken } = authenticateRequest(request, services.sessions);
      return definition.handle(
        { user, sessionToken, ...parseRequest(request, requestSchema) },
        services,
      );
    },
  };
}

/** Defines a route that requires no session. */
export function definePublicRoute<Schemas extends RequestSchemas, ResponseSchema extends z.ZodType>(
  definition: RouteDefinition<Schemas, ResponseSchema, unknown>,
): Route {
  const requestSchema = z.object(definition.request);
  return {
    ...definition,
    isPublic: true,
    handleRequest(request, services) {
      return definition.handle(parseRequest(request, requestSchema), services);
    },
  };
}

/** Throws `invalidRequest` unless `request` matches `schema`. */
export function parseRequest<Schema extends z.ZodType>(
  { params, query, headers, body }: Request,
  schema: Schema,
): z.output<Schema> {
  const result = schema.safeParse({ params, query, headers, body });
  if (result.success) return result.data;

  const messages = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
  throw new ProblemError('invalidRequest', { detail: messages.join('; ') });
}
