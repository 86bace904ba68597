import { startTestServer } from '../../../test/support/testServer';

const asBrowser = { accept: 'text/html,application/xhtml+xml,*/*;q=0.8' };

async function open(link, headers = {}) {
  return (await startTestServer()).anonymous.get(link, undefined, headers);
}

test.each([
  ['/catalogue/history?release=yesterday', 400],
  ['/catalogue/history?language=fr', 400],
  ['/catalogue/history?crop=a&crop=b', 400],
  ['/catalogue/%E0', 400],
  ['/catalogue/histor', 404],
])('a browser that opens %s gets a page, with status %i', async (link, status) => {
  const reply = await open(link, asBrowser);

  expect(reply).toMatchObject({ status, headers: { 'content-type': 'text/html; charset=utf-8' } });
  expect(String(reply.body)).toContain('Este enlace no funciona');
});

test('the page is in the language of the link', async () => {
  const { body } = await open('/catalogue/history?language=en&release=x', asBrowser);

  expect(String(body)).toContain('This link does not work');
});

test('a program gets the error as JSON', async () => {
  const { body } = await open('/catalogue/history?release=x', { accept: '*/*' });

  expect(body.error.code).toBe('invalid-request');
});
