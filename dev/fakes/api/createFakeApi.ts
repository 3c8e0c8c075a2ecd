import {type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig} from 'axios';

import type {ErrorBody} from '@/api/generated';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** The shape of each generated `<Operation>Data` type. */
interface OperationData {
  url: string;
  body?: unknown;
  path?: unknown;
  query?: unknown;
}

export interface FakeRequest<Data extends OperationData = OperationData> {
  method: string;
  pathname: string;
  path: Data['path'];
  /** Values arrive as text, as they do on the server. */
  query: Partial<Record<keyof NonNullable<Data['query']> & string, string>>;
  body: Data['body'];
  token: string | null;
  signal: AbortSignal | undefined;
}

export interface FakeHandler {
  method: Method;
  pattern: RegExp;
  respond: (request: FakeRequest) => unknown;
}

/** Throw it from a handler to answer with an error status. */
export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: Pick<ErrorBody, 'code' | 'message'> & Record<string, unknown>,
  ) {
    super(body.message);
  }
}

/** Example: `defineHandler<GetPlaceData, GetPlaceResponse>('GET', '/places/{place_id}', ...)`. */
export function defineHandler<Data extends OperationData, Response>(
  method: Method,
  url: Data['url'],
  respond: (request: FakeRequest<Data>) => Response | Promise<Response>,
): FakeHandler {
  return {
    method,
    pattern: new RegExp(`^${url.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
    respond: respond as FakeHandler['respond'],
  };
}

export interface FakeApi {
  adapter: AxiosAdapter;
  /** Every request that reached the API, oldest first. */
  requests: FakeRequest[];
  /** Later handlers take precedence over earlier ones. */
  addHandlers(...handlers: FakeHandler[]): void;
}

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const url = new URL(config.url ?? '');
  return {
    method: config.method?.toUpperCase() ?? 'GET',
    pathname: url.pathname,
    path: undefined,
    query: Object.fromEntries(url.searchParams),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token: config.headers.get('Authorization')?.toString().replace('Bearer ', '') ?? null,
    signal: config.signal as AbortSignal | undefined,
  };
}

export function createFakeApi(initialHandlers: FakeHandler[]): FakeApi {
  const handlers = [...initialHandlers];
  const requests: FakeRequest[] = [];

  async function respond(request: FakeRequest): Promise<unknown> {
    const {method, pathname} = request;
    const handler = handlers.findLast(
      candidate => candidate.method === method && candidate.pattern.test(pathname),
    );
    if (!handler) {
      throw new FakeApiError(404, {code: 'not_found', message: `No fake ${method} ${pathname}`});
    }
    return handler.respond({...request, path: handler.pattern.exec(pathname)?.groups});
  }

  const adapter: AxiosAdapter = async config => {
    const request = parseRequest(config);
    requests.push(request);
    const response = {config, headers: {}, status: 200, statusText: ''};
    try {
      return {...response, data: JSON.stringify(await respond(request))};
    } catch (error) {
      if (error instanceof FakeApiError) {
        const errorResponse = {...response, status: error.status, data: error.body};
        throw new AxiosError(error.message, undefined, config, undefined, errorResponse);
      }
      throw error;
    }
  };

  return {adapter, requests, addHandlers: (...newHandlers) => handlers.push(...newHandlers)};
}
