import type { paths } from "@/lib/api/schema";

type Method = "get" | "post" | "put" | "patch" | "delete";

type PathWithMethod<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends { responses: unknown } ? Path : never;
}[keyof paths];

type JsonContent<Message> = Message extends { content: { "application/json": infer Body } }
  ? Body
  : undefined;

type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

export interface MockRequest<Operation = unknown> {
  body: Operation extends { requestBody?: infer Body } ? JsonContent<NonNullable<Body>> : unknown;
  params: Record<string, string>;
  query: Record<string, string>;
  /** Header names are lower case. */
  headers: Record<string, string>;
}

class MockFailure {
  constructor(readonly createResponse: () => Response) {}
}

type MockResult<Operation> = ResponseBody<Operation> | MockFailure;
type MockHandler<Operation> = (
  request: MockRequest<Operation>,
) => MockResult<Operation> | Promise<MockResult<Operation>>;

interface MockRoute {
  method: string;
  pattern: RegExp;
  parameterCount: number;
  handler: (request: MockRequest) => unknown;
}

let routes: MockRoute[] = [];

function createJsonResponse(status: number, body: unknown): Response {
  if (body === undefined) return new Response(null, { status: 204 });
  return new Response(JSON.stringify(body), {
    status,
    headers: { "Content-Type": "application/json" },
  });
}

export function apiError(status: number, code: string, details: object = {}): MockFailure {
  return new MockFailure(() => createJsonResponse(status, { code, message: code, ...details }));
}

export function networkFailure(): MockFailure {
  return new MockFailure(() => {
    throw new TypeError("Network request failed");
  });
}

function createRouteMocker<M extends Method>(method: M) {
  return <Path extends PathWithMethod<M>>(
    path: Path,
    result: MockResult<paths[Path][M]> | MockHandler<paths[Path][M]>,
  ) => {
    const handler = jest.fn(
      (typeof result === "function" ? result : () => result) as MockHandler<paths[Path][M]>,
    );
    routes.unshift({
      method: method.toUpperCase(),
      pattern: new RegExp(`^${path.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`),
      parameterCount: path.split("{").length - 1,
      handler: handler as unknown as MockRoute["handler"],
    });
    return handler;
  };
}

/** Each method mocks one route, replacing an earlier mock, and returns its `jest.fn` handler. */
export const mockApi = {
  GET: createRouteMocker("get"),
  POST: createRouteMocker("post"),
  PUT: createRouteMocker("put"),
  PATCH: createRouteMocker("patch"),
  DELETE: createRouteMocker("delete"),
};

export function resetMockApi(): void {
  routes = [];
}

async function handleRequest(request: Request): Promise<Response> {
  const { pathname, searchParams } = new URL(request.url);
  const [route] = routes
    .filter(({ method, pattern }) => method === request.method && pattern.test(pathname))
    .sort((left, right) => left.parameterCount - right.parameterCount);
  if (!route) return apiError(404, "route_not_mocked").createResponse();

  const hasJsonBody = request.headers.get("Content-Type")?.includes("json");
  const result = await route.handler({
    body: hasJsonBody ? await request.json() : undefined,
    params: { ...route.pattern.exec(pathname)?.groups },
    query: Object.fromEntries(searchParams),
    headers: Object.fromEntries(request.headers),
  });
  return result instanceof MockFailure ? result.createResponse() : createJsonResponse(200, result);
}

export const fetchFromMockApi: typeof fetch = (input, init) =>
  new Promise((resolve, reject) => {
    init?.signal?.addEventListener("abort", () => reject(new Error("Request was aborted")));
    handleRequest(input instanceof Request ? input : new Request(input, init)).then(
      resolve,
      reject,
    );
  });
