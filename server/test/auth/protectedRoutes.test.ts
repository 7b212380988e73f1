import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import type { Route } from '../../src/http/defineRoute.ts';
import { startTestServer } from '../support/startTestServer.ts';

type OpenApiPaths = Record<string, Record<string, { security: unknown[] }>>;

const paths: OpenApiPaths = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
).paths;

const operations = Object.entries(paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, { security }]) => ({
    method: method as Route['method'],
    path,
    isPublic: security.length === 0,
  })),
);

test('only sign-in, health, photos and store notifications are public', () => {
  const publicPathPattern =
    /^\/(auth\/(magic|verify|google|apple)$|health$|photos\/)|notifications/;

  expect(
    operations.filter(({ path, isPublic }) => isPublic !== publicPathPattern.test(path)),
  ).toEqual([]);
});

test.each([
  ['no session token', {}],
  ['an unknown session token', { Authorization: 'Bearer unknown' }],
])('every non-public route returns 401 with %s', async (_description, headers) => {
  const { anonymousClient } = await startTestServer();
  expect.hasAssertions();

  for (const { method, path } of operations.filter(({ isPublic }) => !isPublic)) {
    const response = await anonymousClient[method](path.replace(/{\w+}/g, '1HGCM82633A004352')).set(
      headers,
    );
    expect(response.status, `${method} ${path}`).toBe(401);
  }
});
