import { z } from 'zod';
import { zipSchema } from '../geography/zipSchema.ts';
import { defineRoute, type Route } from '../http/defineRoute.ts';
import { getSectionComponentId, type Section } from './defineSection.ts';
import { mileageSchema } from './reportInputsSchema.ts';
import { vinParamsSchema } from './reportSchemas.ts';
import { SECTIONS } from './sections.ts';

const sectionQuerySchema = z.object({
  zip: zipSchema.optional().describe("Defaults to the profile's ZIP code."),
  // `z.coerce` would read an empty `mileage=` as 0 miles.
  mileage: z
    .preprocess(text => (/^\d+$/.test(String(text)) ? Number(text) : text), mileageSchema)
    .optional(),
});

function defineSectionRoute({ name, resultSchema }: Section): Route {
  return defineRoute({
    method: 'get',
    path: `/report/{vin}/${name}`,
    operationId: `get${getSectionComponentId(name)}`,
    summary: `Returns the ${name} section.`,
    request: { params: vinParamsSchema, query: sectionQuerySchema },
    response: resultSchema,
    problems: [
      'reportAccessDenied',
      'vinNotDecoded',
      'zipNotAssigned',
      'catalogUnavailable',
      'sectionFailed',
    ],
    handle: ({ user, params, query }, { reportAccess, sectionResponses }) => {
      reportAccess.requireAccess(user.id, params.vin);
      return sectionResponses.getResponse({
        name,
        vin: params.vin,
        zip: query.zip ?? user.zip,
        mileage: query.mileage ?? null,
      });
    },
  });
}

export const SECTION_ROUTES = SECTIONS.map(defineSectionRoute);
