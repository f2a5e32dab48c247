/** Checks what can be checked of the phone builds without the Android SDK or Xcode. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAutolinking } from './native/autolinking.mjs';
import { checkReleaseBundle } from './native/bundle.mjs';
import { checkCodegen } from './native/codegen.mjs';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'chorong-native-'));
try {
  console.log(checkAutolinking());
  console.log(checkCodegen(outputDirectory));
  console.log(checkReleaseBundle('ios', outputDirectory));
  console.log(checkReleaseBundle('android', outputDirectory));
} finally {
  rmSync(outputDirectory, { recursive: true });
}
