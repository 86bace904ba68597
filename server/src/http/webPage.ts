import { type Language, languages } from '@notebook/domain/values/language';
import type { FastifyRequest } from 'fastify';

export const htmlType = 'text/html; charset=utf-8';

const sharedStyle = `
  * { box-sizing: border-box; margin: 0 }
  body { background: #faf7f0; color: #1d1c17; font: 17px/1.35 Roboto, system-ui, sans-serif; overflow-wrap: anywhere }
  header { background: #1b5e20; color: white }
  header div, main { display: grid; gap: 12px; max-width: 720px; margin: auto; padding: 16px }
  header a { color: white }
  h1 { font-size: 22px }
  a, summary { padding: 12px 0; color: #1b5e20; font-weight: 600; cursor: pointer }
`;

/** Its texts are HTML, so whatever came from outside must be escaped already. */
type Page = {
  language: Language;
  title: string;
  underTitle?: string;
  main: string;
  style?: string;
};

export function webPage({ language, title, underTitle = '', main, style = '' }: Page): string {
  return `<!doctype html><html lang="${language}"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title><link rel="icon" href="data:,"><style>${sharedStyle}${style}</style></head><body>
    <header><div><h1>${title}</h1>${underTitle}</div></header><main>${main}</main></body></html>`;
}

/** The one that the link asks for, or else the browser's. */
export function languageOf({ url, headers }: FastifyRequest): Language {
  const asked = new URLSearchParams(url.split('?')[1]).get('language');
  const browsers = headers['accept-language']?.startsWith('en') ? 'en' : 'es';
  return languages.find((language) => language === asked) ?? browsers;
}
