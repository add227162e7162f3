import type {
  PathsWithMethod,
  ResponseObjectMap,
  SuccessResponse,
} from 'openapi-typescript-helpers';

import type { ApiPaths } from '@/api/types';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export interface StubRequest {
  /** The path below `/api/v1`. */
  path: string;
  params: Record<string, string>;
  query: Record<string, string>;
  headers: Headers;
  body: any;
}

type ResponseBody<Path extends keyof ApiPaths, Verb extends Method> = SuccessResponse<
  ResponseObjectMap<ApiPaths[Path][Verb]> & {},
  'application/json'
>;
type Reply<Body> = ([Body] extends [never] ? void : Body) | Response;
type Handler = (request: StubRequest) => unknown;

const routes: { method: string; pattern: RegExp; handler: Handler; requests: StubRequest[] }[] = [];

const dropFunctions: (() => void)[] = [];

/**
 * Answers a route with a body, a `createProblem` response, or a function of the request that may
 * throw to drop the connection. The latest stub of a route wins. Returns the received requests.
 */
export function stubApi<Verb extends Method, Path extends PathsWithMethod<ApiPaths, Verb>>(
  method: Verb,
  path: Path,
  reply?:
    | Reply<ResponseBody<Path, Verb>>
    | ((
        request: StubRequest,
      ) => Reply<ResponseBody<Path, Verb>> | Promise<Reply<ResponseBody<Path, Verb>>>),
): StubRequest[] {
  const requests: StubRequest[] = [];
  routes.unshift({
    method: method.toUpperCase(),
    pattern: new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
    handler: typeof reply === 'function' ? (reply as Handler) : () => reply,
    requests,
  });
  return requests;
}

/** Leaves every later request pending, whatever its route. */
export function holdAllRequests(): void {
  for (const method of ['GET', 'POST', 'PUT', 'PATCH', 'DELETE']) {
    routes.unshift({ method, pattern: /.*/, handler: () => new Promise(() => {}), requests: [] });
  }
}

export function createProblem(status: number, code: string, extra: object = {}) {
  return Response.json({ status, code, errors: [], requestId: 'request-1', ...extra }, { status });
}

export function createPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

/** Removes the stubs, and drops the requests that they still hold. */
export function resetApiStub() {
  routes.length = 0;
  dropFunctions.splice(0).forEach((drop) => drop());
}

/** Stands in for `fetch`. A route without a stub answers 501. */
export async function fetchFromStub(address: string, init: RequestInit): Promise<Response> {
  const url = new URL(address);
  const path = url.pathname.replace('/api/v1', '');
  const route = routes.find(({ method, pattern }) => method === init.method && pattern.test(path));
  if (!route) return createProblem(501, 'not_stubbed');

  const request = {
    path,
    params: { ...route.pattern.exec(path)?.groups },
    query: Object.fromEntries(url.searchParams),
    headers: new Headers(init.headers),
    body: init.body ? JSON.parse(String(init.body)) : undefined,
  };
  route.requests.push(request);
  const abortion = new Promise((_resolve, reject) => {
    init.signal?.addEventListener('abort', reject);
    dropFunctions.push(reject);
  });
  const reply = await Promise.race([Promise.resolve(request).then(route.handler), abortion]);
  if (reply instanceof Response) return reply.clone();
  return reply === undefined ? new Response(null, { status: 204 }) : Response.json(reply);
}
