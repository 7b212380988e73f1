import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { SAMPLE_VINS } from '../../dev/samples/sampleVehicles.ts';

interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  enum?: unknown[];
  properties?: Record<string, JsonSchema>;
  additionalProperties?: JsonSchema | false;
  items?: JsonSchema;
  pattern?: string;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
}

export interface Operation {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  parameters?: { name: string; in: string; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

const DOCUMENT = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));
const VALID_TEXTS = [...Object.values(SAMPLE_VINS), '30301', '96799', '09001', '00000'];
const EDGE_TEXTS = ['', ' ', '\0', '\ud800', '😀', "';--", '<b>', '__proto__', 'constructor'];
const EDGE_HEADERS = [
  { 'Content-Type': 'text/plain' },
  { 'Content-Type': 'application/json; charset=latin9' },
  { 'Content-Type': 'application/x-www-form-urlencoded; charset=utf-16' },
  { 'Content-Type': ';' },
  { 'Content-Encoding': 'gzip' },
  { 'Content-Encoding': 'br' },
  { 'Content-Encoding': 'unknown' },
  { 'Accept-Encoding': ';q=' },
  { Authorization: 'Bearer' },
];

export const API_OPERATIONS: Operation[] = Object.entries<object>(DOCUMENT.paths).flatMap(
  ([path, pathItem]) =>
    Object.entries(pathItem).map(([method, operation]) => ({ ...operation, method, path })),
);

const malformedValue = fc.oneof(
  fc.constantFrom(...EDGE_TEXTS, 'a'.repeat(4001), undefined, null, -1, 0.5, 1e308, 2 ** 53),
  fc.jsonValue({ maxDepth: 2 }),
);

function chooseMostly<T>(common: fc.Arbitrary<T>, rare: fc.Arbitrary<T>) {
  return fc.oneof({ arbitrary: common, weight: 4 }, rare);
}

function buildTextArbitrary({ pattern, maxLength = 100 }: JsonSchema) {
  if (!pattern) {
    const texts = ['a@example.com', '2024-02-29', '0000-01-01', 'a'.repeat(maxLength)];
    return fc.oneof(fc.constantFrom(...texts), fc.string({ unit: 'binary' }));
  }
  const expression = new RegExp(pattern);
  const matchingTexts = VALID_TEXTS.filter(text => expression.test(text));
  return fc.oneof(fc.stringMatching(expression), ...matchingTexts.map(text => fc.constant(text)));
}

function buildTypedArbitrary(schema: JsonSchema): fc.Arbitrary<unknown> {
  const { $ref, type, properties, minimum: min = 0, maximum: max = 10_000 } = schema;
  if ($ref) return buildTypedArbitrary(DOCUMENT.components.schemas[$ref.replace(/.*\//, '')]);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const variants = Array.isArray(type)
    ? type.map(name => ({ ...schema, type: name }))
    : (schema.anyOf ?? schema.oneOf);
  if (variants) return fc.oneof(...variants.map(buildTypedArbitrary));
  if (properties) {
    const entries = Object.entries(properties).map(([key, value]) => [key, buildArbitrary(value)]);
    // With many properties at once, nearly every object would have a malformed one.
    const length = Math.min(entries.length, 4);
    return fc
      .shuffledSubarray(entries, { minLength: length, maxLength: length })
      .chain(selectedEntries => fc.record(Object.fromEntries(selectedEntries)));
  }

  switch (type) {
    case 'object':
      return fc.dictionary(
        fc.lorem({ maxCount: 1 }),
        buildArbitrary(schema.additionalProperties || {}),
      );
    case 'array':
      return fc.array(buildArbitrary(schema.items ?? {}), { maxLength: 3 });
    case 'string':
      return buildTextArbitrary(schema);
    case 'integer':
      return fc.integer({ min, max });
    case 'number':
      return fc.double({ min, max });
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

/** Most values follow `schema`, so that a malformed one also reaches the deeper checks. */
function buildArbitrary(schema: JsonSchema) {
  return chooseMostly(buildTypedArbitrary(schema), malformedValue);
}

function encodeValue(value: unknown) {
  const text = typeof value === 'string' ? value : String(JSON.stringify(value));
  return new URLSearchParams({ '': text }).toString().slice(1);
}

/** Repeats the key of an array, as a form does. */
function encodeForm(values: unknown) {
  return Object.entries(values ?? {})
    .filter(([, value]) => value !== undefined)
    .flatMap(([key, value]) => [value].flat().map(item => `${key}=${encodeValue(item)}`))
    .join('&');
}

/** Returns the distinct requests among `requestCount` samples, which `seed` determines. */
export function generateRequests(operation: Operation, requestCount: number, seed: number) {
  const [[contentType, { schema }] = ['application/json', { schema: {} }]] = Object.entries(
    operation.requestBody?.content ?? {},
  );
  function buildParameters(location: string) {
    const parameters = operation.parameters?.filter(parameter => parameter.in === location) ?? [];
    return fc.record(
      Object.fromEntries(parameters.map(item => [item.name, buildArbitrary(item.schema)])),
    );
  }
  const arbitrary = fc.record({
    pathValues: buildParameters('path'),
    query: buildParameters('query'),
    headers: chooseMostly<object>(fc.constant({}), fc.constantFrom(...EDGE_HEADERS)),
    body: buildArbitrary(schema),
    bodyLength: chooseMostly<number | undefined>(fc.constant(undefined), fc.nat(50)),
  });

  const requests = fc.sample(arbitrary, { seed, numRuns: requestCount }).map(sample => {
    const path = operation.path.replace(/\{(\w+)\}/g, (_, name) =>
      encodeValue(sample.pathValues[name]),
    );
    const body =
      contentType === 'application/json' ? JSON.stringify(sample.body) : encodeForm(sample.body);
    return {
      url: `${path}?${encodeForm(sample.query)}`,
      headers: { 'Content-Type': contentType, ...sample.headers },
      body: operation.requestBody && body?.slice(0, sample.bodyLength),
    };
  });
  return [...new Map(requests.map(request => [JSON.stringify(request), request])).values()];
}
