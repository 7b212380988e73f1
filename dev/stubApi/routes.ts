import type { ProblemCode } from '../../src/services/api/generated/schema';
import type {
  ApiPath,
  HttpMethod,
  RequestOptions,
  ResponseBody,
} from '../../src/services/api/requestTypes';
import { STUB_HEADER, STUB_PROFILE } from './fixtures';
import { createSavedRoutes } from './savedRoutes';

/** Handlers by method and path, such as `get /profile`, typed by the OpenAPI operations. */
export type StubRoutes = Partial<
  RoutesOf<'get'> & RoutesOf<'post'> & RoutesOf<'put'> & RoutesOf<'patch'> & RoutesOf<'delete'>
>;

type RoutesOf<Method extends HttpMethod> = {
  [Path in ApiPath<Method> as `${Method} ${Path}`]: (
    body: RequestOptions<Method, Path>['body'],
  ) => ResponseBody<Method, Path> | StubFault;
};

/** A reply that replaces a route's JSON: an error status, or none at all. */
export class StubFault {
  constructor(readonly problem: { status: number; code: ProblemCode } | null) {}
}

export function failWith(status: number, code: ProblemCode): () => StubFault {
  return () => new StubFault({ status, code });
}

/** A handler for a reply slower than the app's timeout. */
export function withholdReply(): StubFault {
  return new StubFault(null);
}

export function createDefaultRoutes(): StubRoutes {
  let header = STUB_HEADER;
  return {
    ...createSavedRoutes(),
    'post /auth/magic': () => {},
    'post /auth/verify': () => ({ sessionToken: 'stub-session-token', profile: STUB_PROFILE }),
    'post /auth/sign-out': () => {},
    'get /profile': () => STUB_PROFILE,
    'patch /profile': ({ zip }) => ({ ...STUB_PROFILE, zip }),
    'get /searches': () => ({ searches: [] }),
    'post /search': () => header,
    'get /report/{vin}': () => header,
    'patch /report/{vin}/inputs': patch => {
      header = { ...header, inputs: { ...header.inputs, ...patch } };
      return header.inputs;
    },
  };
}
