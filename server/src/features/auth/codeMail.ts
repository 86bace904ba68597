import { codeLifetimeMinutes } from '@notebook/domain/api/account';
import type { Language } from '@notebook/domain/values/language';

import type { Mail } from '../../external/mailer';
import { appName, writeMail } from '../../queues/writeMail';

const wording = {
  es: (code: string) => ({
    subject: `${code} es tu código de ${appName.es}`,
    paragraphs: [
      `Escribe este código en la aplicación para entrar: ${code}`,
      `Caduca en ${codeLifetimeMinutes} minutos. No se lo des a nadie.`,
      'Si no lo has pedido tú, no tienes que hacer nada.',
    ],
  }),
  en: (code: string) => ({
    subject: `${code} is your ${appName.en} code`,
    paragraphs: [
      `Type this code in the app to sign in: ${code}`,
      `It expires in ${codeLifetimeMinutes} minutes. Do not give it to anyone.`,
      'If you did not ask for it, there is nothing to do.',
    ],
  }),
};

export function codeMail(to: string, language: Language, code: string): Mail {
  return writeMail({ to, language, ...wording[language](code) });
}
