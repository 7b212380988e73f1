import { writeFileSync } from 'node:fs';
import { createOpenApiDocument } from '../src/http/createOpenApiDocument.ts';
import { ROUTES } from '../src/routes.ts';

writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(createOpenApiDocument(ROUTES), null, 2)}\n`,
);
