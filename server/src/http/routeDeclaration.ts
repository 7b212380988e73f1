import type { z } from 'zod';
import type { ProblemCode } from './problems.ts';

export interface RequestSchemas {
  params?: z.ZodObject;
  query?: z.ZodObject;
  headers?: z.ZodObject;
  body?: z.ZodType;
}

/** The contract of a route: the source of its validation, its handler's types and its OpenAPI path. */
export interface RouteDeclaration<
  Schemas extends RequestSchemas = RequestSchemas,
  ResponseSchema extends z.ZodType = z.ZodType,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/report/{vin}`. */
  path: string;
  operationId: string;
  summary: string;
  request: Schemas;
  /** `z.void()` declares a 204. */
  response: ResponseSchema;
  /** The codes particular to this route; validation, session and rate limit codes are implied. */
  problems?: ProblemCode[];
}
