import { z } from 'zod';

/** Every error that the API returns, by its stable `code`. */
export const PROBLEM_TYPES = {
  invalidRequest: { status: 400, title: 'The request is not valid.' },
  linkExpired: { status: 400, title: 'The sign-in link or code has expired or was already used.' },
  codeIncorrect: { status: 400, title: 'The sign-in code is incorrect.' },
  identityRejected: { status: 400, title: 'The identity token is not valid.' },
  unauthenticated: { status: 401, title: 'A valid session token is required.' },
  quotaExceeded: { status: 402, title: 'All free searches are used.' },
  reportAccessDenied: { status: 402, title: 'This report requires a search or a subscription.' },
  tlsRequired: { status: 403, title: 'The request did not arrive over TLS.' },
  notFound: { status: 404, title: 'The resource does not exist.' },
  savedLimitReached: { status: 409, title: 'The limit of saved reports is reached.' },
  subscriptionInUse: { status: 409, title: 'The subscription belongs to another account.' },
  payloadTooLarge: { status: 413, title: 'The request body is too large.' },
  vinNotDecoded: { status: 422, title: 'The VIN does not decode to a year, make and model.' },
  zipNotAssigned: { status: 422, title: 'The ZIP code is not assigned.' },
  receiptInvalid: { status: 422, title: 'The store did not issue this data for this app.' },
  subscriptionInactive: { status: 422, title: 'The subscription is expired, refunded or unpaid.' },
  tooManyAttempts: { status: 429, title: 'Too many incorrect sign-in codes were entered.' },
  rateLimited: { status: 429, title: 'Too many requests were sent.' },
  internalError: { status: 500, title: 'The server failed to handle the request.' },
  storeNotConfigured: { status: 501, title: 'The server is not configured for this store.' },
  photoUnavailable: { status: 502, title: 'The photo could not be loaded from its host.' },
  catalogUnavailable: { status: 503, title: 'The VIN data has not been imported.' },
  mailUnavailable: { status: 503, title: 'The email could not be sent.' },
  providerDisabled: { status: 503, title: 'The identity provider is not configured.' },
  providerUnavailable: { status: 503, title: 'The identity provider could not be reached.' },
  sectionFailed: { status: 503, title: 'The report section could not be read.' },
  storeUnavailable: { status: 503, title: 'The store failed or did not answer in time.' },
} as const satisfies Record<string, { status: number; title: string }>;

export type ProblemCode = keyof typeof PROBLEM_TYPES;

export const problemSchema = z
  .object({
    status: z.int(),
    code: z.enum(Object.keys(PROBLEM_TYPES)).meta({ id: 'ProblemCode' }),
    title: z.string(),
    detail: z.string().optional(),
  })
  .meta({ id: 'Problem', description: 'RFC 9457 problem details.' });

export type Problem = z.infer<typeof problemSchema>;

interface ProblemOptions extends ErrorOptions {
  /** Sent to the client. `cause` is only logged. */
  detail?: string;
}

/** Thrown at any depth of a request to answer it with the problem details of `code`. */
export class ProblemError extends Error {
  readonly code: ProblemCode;
  readonly problem: Problem;

  constructor(code: ProblemCode, { detail, cause }: ProblemOptions = {}) {
    super(detail ?? PROBLEM_TYPES[code].title, { cause });
    this.name = 'ProblemError';
    this.code = code;
    this.problem = { ...PROBLEM_TYPES[code], code, detail };
  }
}
