import { randomInt } from 'node:crypto';
import { inviteAlphabet, inviteCodeLength } from '@notebook/domain/api/invites';

export function randomCode(): string {
  const randomSign = () => inviteAlphabet[randomInt(inviteAlphabet.length)];
  return Array.from({ length: inviteCodeLength }, randomSign).join('');
}

/** In groups of four, for reading. */
export function groupCode(code: string): string {
  return code.replace(/.{4}(?=.)/g, '$&-');
}
