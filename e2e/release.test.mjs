import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { describe, it } from 'node:test';

describe('the introspected app config', () => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json']);
  const { android, ios } = JSON.parse(output)._internal.modResults;
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  it('removes every Android permission', () => {
    const operations = manifest['uses-permission'].map((permission) => permission.$['tools:node']);

    assert.deepEqual(operations, Array(5).fill('remove'));
  });

  it('has no iOS usage description', () => {
    assert.deepEqual(
      Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
      [],
    );
  });

  it('leaves Android backup on, as the about text says', () => {
    assert.equal(application.$['android:allowBackup'], 'true');
  });

  it('keeps the Android activity through rotation and a font size change', () => {
    const configChanges = application.activity[0].$['android:configChanges'].split('|');

    assert.ok(['orientation', 'fontScale'].every((change) => configChanges.includes(change)));
  });

  it('allows both orientations', () => {
    assert.equal(application.activity[0].$['android:screenOrientation'], 'unspecified');
    assert.equal(ios.infoPlist.UISupportedInterfaceOrientations.length, 4);
  });

  it('declares English and Spanish', () => {
    assert.deepEqual(ios.infoPlist.CFBundleLocalizations, ['en', 'es']);
    assert.equal(application.$['android:localeConfig'], '@xml/locales_config');
  });
});

// These read the output of `npm run export:phone`.
for (const platform of ['ios', 'android']) {
  describe(`the ${platform} bundle`, () => {
    const directory = `dist/_expo/static/js/${platform}`;
    const bundlePath = `${directory}/${readdirSync(directory).find((name) => name.endsWith('.hbc'))}`;

    it('is Hermes bytecode', () => {
      assert.equal(readFileSync(bundlePath).subarray(0, 4).toString('hex'), 'c61fbc03');
    });

    it('contains the app and nothing from dev/ or test/', () => {
      const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

      assert.ok(sources.includes('/src/App.tsx'));
      assert.deepEqual(
        sources.filter((source) => /^\/(dev|test|e2e)\/|^\/src\/.*\.test\./.test(source)),
        [],
      );
    });
  });
}
