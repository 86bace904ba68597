import type { ErrorCode } from '@notebook/domain/api/errors';
import type { Language } from '@notebook/domain/values/language';

import { webPage } from './webPage';

const en = {
  badLink: { title: 'This link does not work', text: 'It may be mistyped or cut short.' },
  failure: { title: 'The server cannot answer now', text: 'Try again in a few minutes.' },
  history: 'See the changes to the product catalogue',
};

const es: typeof en = {
  badLink: { title: 'Este enlace no funciona', text: 'Puede estar mal escrito o incompleto.' },
  failure: {
    title: 'El servidor no puede responder ahora',
    text: 'Vuelve a intentarlo en unos minutos.',
  },
  history: 'Ver los cambios en el catálogo de productos',
};

const passingFailures: ErrorCode[] = ['server-error', 'too-many-requests'];

export function errorPage(code: ErrorCode, language: Language): string {
  const words = { en, es }[language];
  const { title, text } = passingFailures.includes(code) ? words.failure : words.badLink;
  const main = `<p>${text}</p><a href="/catalogue/history?language=${language}">${words.history}</a>`;
  return webPage({ language, title, main });
}
