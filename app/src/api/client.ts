import { type ErrorCode, errorReplyShape } from '@notebook/domain/api/errors';
import { protocolHeader, protocolVersion, renewedTokenHeader } from '@notebook/domain/api/protocol';
import { type ArkErrors, type } from 'arktype';

import type { Network } from '../services/services';

/** "Offline" is all that did not come from our server: no signal, a time-out, a captive portal. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode | 'offline',
    message: string,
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
  /** A reply that does not have the shape is not our server's. */
  json<Reply>(call: Call, shape: (data: unknown) => Reply | ArkErrors): Promise<Reply>;
  /** Null when the call's `etag` is still the server's. */
  bytes(call: Call): Promise<Uint8Array | null>;
};

export type Credentials = {
  token(): Promise<string>;
  onRenewed(usedToken: string, newToken: string): Promise<void>;
  onRefused(usedToken: string): Promise<void>;
};

const usualTimeLimitMs = 30_000;
const notModified = 304;

/** Without credentials it can make only the calls of signing in. */
export function createApi(
  network: Pick<Network, 'fetch'>,
  serverUrl: string,
  credentials?: Credentials,
): Api {
  async function fetchOrRefuse(call: Call, signal: AbortSignal): Promise<Response> {
    const token = await credentials?.token();
    const response = await network.fetch(serverUrl + call.path, {
      ...requestFor(call, token),
      signal,
    });

    if (!response.ok && response.status !== notModified) {
      const { error } = errorReplyShape.assert(await response.json());
      if (token && error.code === 'signed-out') await credentials?.onRefused(token);
      throw new ApiError(error.code, error.message);
    }

    const renewed = response.headers.get(renewedTokenHeader);
    if (token && renewed) await credentials?.onRenewed(token, renewed);
    return response;
  }

  /** The time limit covers reading the body too, which is where a weak signal stalls. */
  async function send<Reply>(
    call: Call,
    read: (response: Response) => Promise<Reply>,
  ): Promise<Reply> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), call.timeLimitMs ?? usualTimeLimitMs);
    try {
      return await read(await fetchOrRefuse(call, controller.signal));
    } catch (error) {
      throw error instanceof ApiError ? error : new ApiError('offline', String(error));
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    serverUrl,
    bytes: (call) =>
      send(call, async (response) =>
        response.status === notModified ? null : new Uint8Array(await response.arrayBuffer()),
      ),
    json: (call, shape) =>
      send(call, async (response) => {
        const reply = shape(await response.json());
        if (reply instanceof type.errors) throw new ApiError('offline', reply.summary);
        return reply;
      }),
  };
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
