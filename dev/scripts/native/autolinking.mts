import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

import { runReactNative } from './commands.mjs';

interface CliConfig {
  project: { android: { applicationId: string } };
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(`node_modules/${packageName}`).some(name =>
    name.endsWith('.podspec'),
  );
}

/** Autolinking sees only direct dependencies, and skips one that it cannot configure. */
export function checkAutolinking(): string {
  const config: CliConfig = JSON.parse(runReactNative(['config']));
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  const nativePackages = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );

  assert.equal(config.project.android.applicationId, 'com.chorong.app');
  for (const name of nativePackages) {
    for (const platform of ['ios', 'android']) {
      assert(
        config.dependencies[name]?.platforms[platform],
        `${name} is not autolinked on ${platform}.`,
      );
    }
  }
  return `Autolinking: ${nativePackages.length} packages link on both platforms.`;
}
