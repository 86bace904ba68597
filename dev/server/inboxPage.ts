import escapeHtml from 'escape-html';

import type { Mail } from '../../server/src/external/mailer';
import type { PushMessage } from '../../server/src/external/pushSender';

type Item = { to: string; title: string; body: string };

export function inboxPage(mail: Mail[], pushes: PushMessage[]): string {
  const mailItems = mail.map(({ to, subject, text }) => ({ to, title: subject, body: text }));

  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="refresh" content="10">
<title>Development inbox</title>
<style>
  body { font: 16px/1.5 system-ui, sans-serif; max-width: 42rem; margin: 2rem auto; padding: 0 1rem }
  article { border-top: 1px solid #ccc; padding: 0.75rem 0 }
  h3, article p { margin: 0; white-space: pre-wrap; overflow-wrap: anywhere }
</style>
<h1>Development inbox</h1>
<p>What the server would have sent since it started, newest first.</p>
${section('Mail', mailItems)}
${section('Pushes', pushes)}
</html>`;
}

function section(heading: string, items: Item[]): string {
  const articles = items.map(article).reverse().join('');
  return `<h2>${heading}</h2>${articles || '<p>Nothing yet.</p>'}`;
}

function article({ to, title, body }: Item): string {
  return `<article>
  <small>To ${escapeHtml(to)}</small>
  <h3>${escapeHtml(title)}</h3>
  <p>${escapeHtml(body)}</p>
</article>`;
}
