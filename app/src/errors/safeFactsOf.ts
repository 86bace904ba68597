import { mostFrames, type NotedError, notedTextLimit } from '@notebook/domain/api/support';

import { ApiError, type FailedRequest } from '../api/client';
import { isError, rootCauseOf } from './causes';

type SafeFacts = Pick<NotedError, 'kind' | 'code' | 'request' | 'frames'>;

/**
 * The parts of an error that cannot hold anything of the notebook. The message is never one:
 * Drizzle's quotes a query's parameters, arktype's a value, and the server's a field.
 */
export function safeFactsOf(error: unknown): SafeFacts {
  if (!isError(error)) return { kind: typeof error, code: null, request: null, frames: [] };

  if (error instanceof ApiError) {
    const request = error.request ? withoutIds(error.request) : null;
    return { kind: 'ApiError', code: error.code, request, frames: [] };
  }

  const cause = rootCauseOf(error);
  const kind = /^[A-Za-z]{0,40}Error$/.test(cause.name) ? cause.name : 'Error';
  return { kind, code: codeOf(cause), request: null, frames: framesOf(error) };
}

function codeOf(error: Error): string | null {
  const code = 'code' in error ? String(error.code) : '';
  if (code === 'ERR_INTERNAL_SQLITE_ERROR') return sqliteCodeIn(error.message) ?? code;
  return /^(ERR|SQLITE)_[A-Z_]{1,60}$/.test(code) ? code : null;
}

/** expo-sqlite has the number only in its message: as digits on iOS, as one character on Android. */
function sqliteCodeIn(message: string): string | null {
  const [found, digits, character] = /Error code (?:(\d{1,3})|([^])):/.exec(message) ?? [];
  return found ? `SQLITE_${digits ?? character?.charCodeAt(0)}` : null;
}

/** The function's name, if it has one, and then the file, line and column. */
const framePattern = /^ +at (?:([\w$.<>?]+) \()?.*?([\w.-]*:\d+:\d+)\)?$/;

function framesOf({ stack = '', message }: Error): string[] {
  // A stack starts with the message, whose own lines could look like frames.
  const messageStart = stack.indexOf(message);
  if (messageStart === -1) return [];

  return stack
    .slice(messageStart + message.length)
    .split('\n')
    .flatMap((line) => {
      const [found, name = '?', position] = framePattern.exec(line) ?? [];
      return found ? `${name} ${position}`.slice(-notedTextLimit) : [];
    })
    .slice(0, mostFrames);
}

/** The words of the server's routes. Any other part of a path is taken for an id. */
const routeWords =
  `accept advisors advisors-reviewed alerts auth boundaries cancel catalogue changes
  code deleted-farms enclosure-details enclosures farms guests health history invites join latest leave map me people
  photos pictures plot-lists preview push-token request-code share sign-out sign-out-others
  support-requests team teams undelete unshare verify`.split(/\s+/);

function withoutIds({ method, path, status }: FailedRequest): string {
  const route = path
    .replace(/\?.*/, '')
    .replace(/[^/]+/g, (part) => (routeWords.includes(part) ? part : '*'));
  return `${method} ${route} ${status}`;
}
