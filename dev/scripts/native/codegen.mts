import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runReactNative } from './commands.mjs';

const KOTLIN_PATH =
  'android/app/src/main/java/com/chorong/app/ScreeningHardwareModule.kt';
const OBJC_PATH = 'ios/Chorong/RCTScreeningHardware.mm';
const JAVA_SPEC_PATH =
  'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs/NativeScreeningHardwareSpec.java';
const OBJC_SPEC_PATH =
  'build/generated/ios/ReactCodegen/ChorongSpecs/ChorongSpecs.h';

function readNormalizedSource(filePath: string): string {
  return readFileSync(filePath, 'utf8').replace(/\s+/g, ' ');
}

function getKotlinSignatures(javaSpec: string): string[] {
  return [...javaSpec.matchAll(/abstract void (\w+)\((.*?)\);/g)].map(
    ([, name, parameters]) =>
      `override fun ${name}(${parameters.replace(/(\w+) (\w+)/g, '$2: $1')})`,
  );
}

function getObjcSignatures(header: string): string[] {
  const protocol = header.match(/@protocol .*? @end/)?.[0] ?? '';
  return protocol.match(/- \([^;]+/g) ?? [];
}

function assertImplements(filePath: string, signatures: string[]): void {
  assert(signatures.length > 0, `Codegen declared no method for ${filePath}.`);
  const source = readNormalizedSource(filePath);
  for (const signature of signatures) {
    assert(
      source.includes(`${signature} {`),
      `${filePath} does not implement "${signature}".`,
    );
  }
}

/** Runs codegen for the app and its libraries, then compares the TurboModule with the output. */
export function checkCodegen(outputDirectory: string): string {
  runReactNative(['codegen', '--outputPath', outputDirectory]);
  const kotlinSignatures = getKotlinSignatures(
    readNormalizedSource(path.join(outputDirectory, JAVA_SPEC_PATH)),
  );
  const objcSignatures = getObjcSignatures(
    readNormalizedSource(path.join(outputDirectory, OBJC_SPEC_PATH)),
  );

  assertImplements(KOTLIN_PATH, kotlinSignatures);
  assertImplements(OBJC_PATH, objcSignatures);
  return `Codegen: Kotlin implements ${kotlinSignatures.length} methods and Objective-C++ ${objcSignatures.length}.`;
}
