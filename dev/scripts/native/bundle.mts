import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runCommand, runReactNative } from './commands.mjs';

const BYTECODE_GOAL_MB = 7;
const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|test|e2e)\/|^src\/.*\.test\.tsx?$|^node_modules\/react-(dom|native-web)\//;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;

function readBundledSources(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources.map(source => path.relative('.', source));
}

/** Bundles index.js and compiles it with the flags of the native release builds. */
export function checkReleaseBundle(
  platform: 'ios' | 'android',
  outputDirectory: string,
): string {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const sources = readBundledSources(sourceMapPath);
  assert(sources.includes('src/App.tsx'), 'The source map lacks src/App.tsx.');
  assert.deepEqual(
    sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );

  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const sizeMb = statSync(bytecodePath).size / 1e6;
  const comparison = sizeMb <= BYTECODE_GOAL_MB ? 'within' : 'OVER';
  return `${platform}: ${sources.length} modules, none from dev/ or test/; ${sizeMb.toFixed(2)} MB of Hermes bytecode, ${comparison} the ${BYTECODE_GOAL_MB} MB goal.`;
}
