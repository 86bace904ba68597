import {
  type ErrorCode,
  type ErrorReason,
  errorReplyShape,
  isTokenRefusal,
  type TokenRefusal,
} from '@notebook/domain/api/errors';
import { protocolHeader, protocolVersion, renewedTokenHeader } from '@notebook/domain/api/protocol';
import { type ArkErrors, type } from 'arktype';

import type { Network } from '../services/services';

/**
 * What goes wrong without our server saying so. None of these may act on local data.
 * - offline: no signal, a time-out, or a network that answers in the server's place.
 * - server-down: the proxy in front of the server says that it failed.
 * - wrong-reply: an answer that this app cannot read.
 */
type LinkCode = 'offline' | 'server-down' | 'wrong-reply';

export type FailedRequest = Pick<Call, 'method' | 'path'> & { status: number };

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode | LinkCode,
    message: string,
    readonly request?: FailedRequest,
    readonly reason?: ErrorReason,
  ) {
    super(message);
  }
}

export type Call = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  body?: object;
  /** Sent in place of a JSON body. */
  file?: { bytes: Uint8Array; mimeType: string };
  /** Of the copy that the phone has. */
  etag?: string;
  timeLimitMs?: number;
};

export type Api = {
  serverUrl: string;
  json<Reply>(call: Call, shape: (data: unknown) => Reply | ArkErrors): Promise<Reply>;
  /** Null when the call's `etag` is still the server's. */
  bytes(call: Call): Promise<Uint8Array | null>;
};

export type Credentials = {
  token(): Promise<string>;
  onRenewed(usedToken: string, newToken: string): Promise<void>;
  onRefused(usedToken: string, code: TokenRefusal): Promise<void>;
};

const usualTimeLimitMs = 30_000;
const notModified = 304;
const contentTooLarge = 413;
/** Those of a captive portal's or a filter's page, and of a request that stalled on its way. */
const blockedLinkStatuses = [401, 403, 407, 408, 511];

/**
 * Undefined for what is not JSON. ArkType's own parser takes an id such as "4e21" for a number that
 * may overflow, and then visits every value, which makes a page of the log several times slower.
 */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

type BodyReader<Body> = (response: Response) => Promise<Body>;

/** Without credentials it can make only the calls of signing in. */
export function createApi(
  network: Pick<Network, 'fetch'>,
  serverUrl: string,
  credentials?: Credentials,
): Api {
  /** The time limit covers reading the body too, which is where a weak signal stalls. */
  async function exchange<Body>(call: Call, init: RequestInit, read: BodyReader<Body>) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), call.timeLimitMs ?? usualTimeLimitMs);
    try {
      const { signal } = controller;
      const response = await network.fetch(serverUrl + call.path, { ...init, signal });
      return response.ok || response.status === notModified
        ? { response, body: await read(response) }
        : { response, refusal: await response.text() };
    } catch (error) {
      throw new ApiError('offline', String(error));
    } finally {
      clearTimeout(timer);
    }
  }

  async function send<Body>(call: Call, read: BodyReader<Body>) {
    const token = await credentials?.token();
    const answer = await exchange(call, requestFor(call, token), read);
    const { status, headers } = answer.response;
    const request = { method: call.method, path: call.path, status };

    if (answer.refusal !== undefined) {
      const error = refusalOf(request, answer.refusal);
      if (token && isTokenRefusal(error.code)) await credentials?.onRefused(token, error.code);
      throw error;
    }

    const renewed = headers.get(renewedTokenHeader);
    if (token && renewed) await credentials?.onRenewed(token, renewed);
    return { request, headers, body: answer.body };
  }

  return {
    serverUrl,
    async bytes(call) {
      const { request, headers, body } = await send(call, async (response) =>
        response.status === notModified ? null : new Uint8Array(await response.arrayBuffer()),
      );
      if (body !== null && headers.get('content-type')?.includes('json'))
        throw new ApiError('wrong-reply', 'The reply is not a file', request);
      return body;
    },
    async json(call, shape) {
      const { request, body } = await send(call, (response) => response.text());
      const data = parseJson(body);
      if (data === undefined) throw new ApiError('offline', 'The reply is not JSON');

      const reply = shape(data);
      if (reply instanceof type.errors) throw new ApiError('wrong-reply', reply.summary, request);
      return reply;
    },
  };
}

function refusalOf(request: FailedRequest, text: string): ApiError {
  const data = parseJson(text);
  if (errorReplyShape.allows(data))
    return new ApiError(data.error.code, data.error.message, request, data.error.reason);

  const { status } = request;
  // A proxy says so in a page of its own. Believing it only puts off what was being sent.
  if (status === contentTooLarge) return new ApiError('too-large', `HTTP ${status}`, request);
  if (data === undefined && blockedLinkStatuses.includes(status))
    return new ApiError('offline', 'The network let nothing through');
  return new ApiError(status >= 500 ? 'server-down' : 'wrong-reply', `HTTP ${status}`, request);
}

function requestFor({ method, body, file, etag }: Call, token: string | undefined): RequestInit {
  const headers: Record<string, string> = { [protocolHeader]: String(protocolVersion) };
  if (token !== undefined) headers.authorization = `Bearer ${token}`;
  if (etag !== undefined) headers['if-none-match'] = etag;

  if (file)
    return {
      method,
      headers: { ...headers, 'content-type': file.mimeType },
      body: new Uint8Array(file.bytes),
    };
  if (body)
    return {
      method,
      headers: { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    };
  return { method, headers };
}
