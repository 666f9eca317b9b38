// Every step of building the phone apps that needs neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { after, test } from 'node:test';
import { linkedPaths } from '../../server/src/phone-links/associations';

const app = resolve(__dirname, '..');
const modules = resolve(app, '../node_modules');
const cli = join(modules, 'react-native/cli.js');
const scratch = mkdtempSync(join(tmpdir(), 'native-build-'));
after(() => rmSync(scratch, { recursive: true }));

const platforms = ['ios', 'android'] as const;
const reminderLibrary = { ios: 'react-native-notifications', android: 'react-native-notify-kit' };
const firebase = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];
const firebaseSettings = { ios: 'ios/GoogleService-Info.plist', android: 'android/app/google-services.json' };

const read = (path: string) => readFileSync(resolve(app, path), 'utf8');
const node = (args: string[], cwd = app) => execFileSync(process.execPath, args, { cwd, encoding: 'utf8' });

/** Autolinks a copy of the app that has Firebase's settings for the given platforms only. */
function autolink(withFirebase: readonly string[]) {
  const copy = mkdtempSync(join(scratch, 'app-'));
  const parts = [
    'package.json',
    'react-native.config.js',
    'android/app/build.gradle',
    'android/app/src',
    'ios/Podfile',
  ];
  for (const part of parts) cpSync(join(app, part), join(copy, part), { recursive: true });
  symlinkSync(modules, join(copy, 'node_modules'));
  for (const platform of withFirebase) writeFileSync(join(copy, firebaseSettings[platform]), '');
  const { dependencies } = JSON.parse(node([cli, 'config'], copy));
  return (platform: string) => Object.keys(dependencies).filter((name) => dependencies[name].platforms[platform]);
}

const linked = autolink([]);

test('each platform links one reminder library, and Firebase only with its settings', () => {
  for (const platform of platforms) {
    const optional = [...Object.values(reminderLibrary), ...firebase];
    assert.deepEqual(
      linked(platform).filter((name) => optional.includes(name)),
      [reminderLibrary[platform]],
    );
    const withSettings = autolink([platform]);
    for (const other of platforms) {
      assert.deepEqual(
        withSettings(other).filter((name) => firebase.includes(name)),
        other === platform ? firebase : [],
      );
    }
  }
});

test('codegen writes the bindings of every linked library', () => {
  const output = join(scratch, 'codegen');
  node([join(modules, 'react-native/scripts/generate-codegen-artifacts.js'), '-p', app, '-t', 'all', '-o', output]);
  for (const [platform, folder] of [
    ['ios', 'build'],
    ['android', 'android'],
  ]) {
    const written = readdirSync(join(output, folder), { recursive: true }).join('\n');
    const specs = linked(platform)
      .map((name) => JSON.parse(read(join(modules, name, 'package.json'))).codegenConfig)
      .filter((spec) => spec && !spec.includesGeneratedCode);
    assert.ok(specs.length > 10);
    for (const { name } of specs) assert.ok(written.includes(name), `${name} has no ${platform} bindings`);
  }
});

test('the paths in the native projects lead to files', () => {
  const files = {
    'android/settings.gradle': /includeBuild\(["'](.+?)["']\)/g,
    'android/app/build.gradle': /"(\.\.\/[^"$]+)"/g,
    'ios/Podfile': /require_relative '(.+)'/g,
    'ios/ProviderCompliance.xcodeproj/project.pbxproj':
      /(?:path|FILE|HEADER|ENTITLEMENTS) = "?((?:\.\.|ProviderCompliance)\/[^";]+)/g,
  };
  for (const [file, pattern] of Object.entries(files)) {
    const text = read(file).replaceAll('$nodeModules', '../../../node_modules').replace('%OS-BIN%', 'osx-bin');
    const paths = [...text.matchAll(pattern)].map(([, path]) =>
      resolve(app, file.startsWith('ios') ? 'ios' : dirname(file), path),
    );
    assert.ok(paths.length > 1, file);
    for (const path of paths) assert.ok(existsSync(path) || existsSync(`${path}.rb`), `${file} names ${path}`);
  }
});

test('Android opens the links that the server says open the app', () => {
  const paths = read('android/app/src/main/AndroidManifest.xml').match(/(?<=android:path=")[^"]+/g);
  assert.deepEqual(paths, linkedPaths);
});

const hasNativeCode = (name: string) => readdirSync(join(modules, name)).some((file) => file.endsWith('.podspec'));
const hermesBuild = { 'linux-x64': 'linux64-bin', 'darwin-x64': 'osx-bin', 'darwin-arm64': 'osx-bin' }[
  `${process.platform}-${process.arch}`
];

for (const platform of platforms) {
  test(`the ${platform} release bundle holds only what is linked, and Hermes compiles it`, (t) => {
    const bundle = join(scratch, `${platform}.js`);
    const outputs = ['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`, '--assets-dest', scratch];
    node([
      cli,
      'bundle',
      '--platform',
      platform,
      '--dev',
      'false',
      '--minify',
      'false',
      '--entry-file',
      'index.tsx',
      ...outputs,
    ]);

    const { sections } = JSON.parse(read(`${bundle}.map`));
    const sources = sections.flatMap(({ map }) => map.sources).join('\n');
    assert.doesNotMatch(sources, /app\/(device\/browser|test)\/|node_modules\/(react-dom|react-native-web)\//);
    const packages = new Set<string>(sources.match(/(?<=^(?:(?!node_modules).)*node_modules\/)(@[^/]+\/)?[^/]+/gm));
    const importedOnlyWhereLinked = [...Object.values(reminderLibrary), ...firebase];
    const known = ['react-native', ...linked(platform), ...importedOnlyWhereLinked];
    assert.ok(packages.has('react-native-keychain'));
    assert.deepEqual(
      [...packages].filter((name) => hasNativeCode(name) && !known.includes(name)),
      [],
    );
    assert.ok(/\.__workletHash = \d/.test(read(bundle)), 'the worklets plugin did not run');

    if (!hermesBuild) return t.diagnostic('Not compiled: Hermes has no compiler for this kind of computer.');
    const hermesc = join(modules, 'hermes-compiler/hermesc', hermesBuild, 'hermesc');
    execFileSync(hermesc, ['-w', '-O', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
    t.diagnostic(`${(statSync(`${bundle}.hbc`).size / 1e6).toFixed(1)} MB of bytecode`);
  });
}
