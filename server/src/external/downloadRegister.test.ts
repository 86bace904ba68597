import { startLocalService } from '../../../test/support/localServer';
import { downloadRegister } from './downloadRegister';

test('posts the form that the ministry’s site expects', async () => {
  const { url, requests } = await startLocalService(() => ({ body: 'the register' }));

  const bytes = await downloadRegister(url);

  expect(requests[0].text).toBe('tipoExportacion=ProductosAutorizados&dataDto=%7B%7D');
  expect(Buffer.from(bytes).toString()).toBe('"the register"');
});

test('a failed download says how to import from a file', async () => {
  const { url } = await startLocalService(() => ({ status: 503 }));

  await expect(downloadRegister(url)).rejects.toThrow(/status 503.*--register/);
});
