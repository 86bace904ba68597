import { type } from 'arktype';

import { bytesPerGigabyte, quotas } from './quotas';

const shortestSecret = 32;
const quotaShape = type('string.integer.parse').to('number >= 1');
const addressShape = type('string.url')
  .and(/^https?:\/\/[^@?#]+$/)
  .pipe((url) => url.replace(/\/+$/, ''));

export const officialMapAddresses = {
  sigpacUrl: 'https://sigpac-hubcloud.es',
  pnoaUrl: 'https://tms-pnoa-ma.idee.es/1.0.0/pnoa-ma',
};

const environmentShape = type({
  DATA_DIR: 'string',
  PORT: type('string.integer.parse').to('0 <= number <= 65535'),
  SMTP_URL: type('string.url').and(/^smtps?:\/\/./),
  MAIL_FROM: /\S@\S/,
  SUPPORT_EMAIL: 'string.email',
  SESSION_SECRET: type.string.atLeastLength(shortestSecret),
  /** The server speaks plain HTTP, so by default only a proxy on the same machine reaches it. */
  HOST: "string = '127.0.0.1'",
  TRUSTED_PROXIES: type.string
    .pipe((list) => list.split(/[\s,]+/).filter(Boolean))
    .default('loopback'),
  'EXPO_ACCESS_TOKEN?': 'string',
  SIGPAC_URL: addressShape.default(officialMapAddresses.sigpacUrl),
  PNOA_URL: addressShape.default(officialMapAddresses.pnoaUrl),
  QUOTA_FARMS: quotaShape.default(String(quotas.farms)),
  QUOTA_CHANGES: quotaShape.default(String(quotas.changes)),
  QUOTA_PHOTO_GB: quotaShape.default(String(quotas.photoBytes / bytesPerGigabyte)),
});

export type Environment = typeof environmentShape.infer;

const meanings = {
  DATA_DIR: 'the folder for the database, photos and catalogue',
  PORT: 'a port number, such as 4000',
  SMTP_URL: 'an address such as smtps://user:password@mail.example.com',
  MAIL_FROM: 'the sender of all mail, such as "Notebook <notebook@example.com>"',
  SUPPORT_EMAIL: 'the one e-mail address that gets support requests',
  SESSION_SECRET: `at least ${shortestSecret} random characters, as from: openssl rand -hex 32`,
  SIGPAC_URL: `an address with no password or query, such as ${officialMapAddresses.sigpacUrl}`,
  PNOA_URL: `an address with no password or query, such as ${officialMapAddresses.pnoaUrl}`,
  QUOTA_FARMS: 'a whole number of farms for each owner, at least 1',
  QUOTA_CHANGES: 'a whole number of changes for each owner, at least 1',
  QUOTA_PHOTO_GB: 'a whole number of gigabytes for each owner, at least 1',
};

/** Names every setting that is missing or wrong at once, and never shows a value. */
export function readEnvironment(variables: Record<string, string | undefined>): Environment {
  const trimmed = Object.entries(variables).map(([name, value]) => [name, value?.trim()]);
  const given = Object.fromEntries(trimmed.filter(([, value]) => value));

  const environment = environmentShape(given);
  if (!(environment instanceof type.errors)) return environment;

  const wrongNames = environment.issues.map((issue) => issue.path[0]);
  const lines = Object.entries(meanings)
    .filter(([name]) => wrongNames.includes(name))
    .map(([name, meaning]) => `${name} is ${name in given ? 'not valid' : 'missing'}: ${meaning}`);
  throw new Error(['The server needs these settings in its environment:', ...lines].join('\n  '));
}
