import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { expoCli, offlineExpo } from '../dev/expoCli';
import { root } from '../dev/root';

const project = mkdtempSync(join(tmpdir(), 'native-projects-'));
const template = join(dirname(require.resolve('expo/package.json')), 'template.tgz');

function expo(words: string[], settings = {}) {
  const env = { ...process.env, ...offlineExpo, APP_ID: 'org.example.app', ...settings };
  execFileSync(process.execPath, [expoCli, ...words], { cwd: project, env, stdio: 'pipe' });
}

const androidFile = (path: string) =>
  readFileSync(join(project, 'android/app/src/main', path), 'utf8');

// Prebuild only writes the projects' files, so it needs no SDK. A second run edits those of the first.
beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins'])
    cpSync(join(root, 'app', name), join(project, name), { recursive: true });
  symlinkSync(join(root, 'node_modules'), join(project, 'node_modules'), 'junction');

  const prebuild = ['prebuild', '--no-install', '--template', template];
  expo(prebuild);
  expo([...prebuild, '--no-clean']);
}, 180_000);

afterAll(() => rmSync(project, { recursive: true }));

test('a change of text size does not recreate the Activity', () => {
  expect(androidFile('AndroidManifest.xml')).toMatch(/configChanges="keyboard[^"]*\|fontScale/);
});

test('OkHttp is set to HTTP/1.1 once, before React Native loads', () => {
  const source = androidFile('java/org/example/app/MainApplication.kt');

  expect(source.match(/HTTP_1_1|loadReactNative\(/g)).toEqual(['HTTP_1_1', 'loadReactNative(']);
});

test.each([
  ['dataExtractionRules', /<device-transfer>\s*<include domain="file" path="\."/],
  ['fullBackupContent', /<include domain="file" path="\." requireFlags="deviceToDeviceTransfer"/],
])('%s lets only the app’s files leave, and only for a new phone', (attribute, rule) => {
  const [, resource] = androidFile('AndroidManifest.xml').match(`${attribute}="@(.+?)"`);
  const rules = androidFile(`res/${resource}.xml`);

  expect(rules).toMatch(rule);
  expect(rules.match(/<include/g)).toHaveLength(1);
});

test('the iOS app has scenes, which Xcode 27 requires', () => {
  const plist = readFileSync(join(project, 'ios/CuadernodeCampo/Info.plist'), 'utf8');

  expect(plist).toContain('EXExpoAppSceneDelegate');
});

test('location is for the foreground only', () => {
  const plist = readFileSync(join(project, 'ios/CuadernodeCampo/Info.plist'), 'utf8');

  expect(plist.match(/NSLocation\w+/g)).toEqual(['NSLocationWhenInUseUsageDescription']);
  expect(
    androidFile('AndroidManifest.xml')
      .match(/\w+_LOCATION/g)
      .sort(),
  ).toEqual(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION']);
});

test('an EAS build refuses a server that it could not reach', () => {
  const settings = { EAS_BUILD: 'true', SERVER_URL: 'http://notebook.example.com' };

  expect(() => expo(['config'], settings)).toThrow('must start with https://');
});
