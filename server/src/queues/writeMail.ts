import type { Language, Translated } from '@notebook/domain/values/language';
import escapeHtml from 'escape-html';

import type { Mail } from '../external/mailer';

export const appName: Translated = { es: 'Cuaderno de Campo', en: 'Crop Field Notebook' };

type Draft = { to: string; language: Language; subject: string; paragraphs: string[] };

/** Builds a mail from plain text, escaped so that it cannot add HTML or a header line. */
export function writeMail({ to, language, subject, paragraphs }: Draft): Mail {
  const html = `<!doctype html>
<html lang="${language}">
<body style="font: 17px/1.5 sans-serif; max-width: 36em">
<h1 style="font-size: 20px">${escapeHtml(subject)}</h1>
${paragraphs.map(toHtmlParagraph).join('\n')}
</body>
</html>`;

  return { to, subject: subject.replace(/\s+/g, ' '), text: paragraphs.join('\n\n'), html };
}

function toHtmlParagraph(text: string): string {
  return `<p>${escapeHtml(text).replace(/\r?\n/g, '<br>')}</p>`;
}
