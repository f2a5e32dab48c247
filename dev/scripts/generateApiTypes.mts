/** Writes the app's API types from server/openapi.yaml. With `--check`, fails if they are stale. */
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import generateTypes, { astToString } from 'openapi-typescript';
import ts from 'typescript';

const SCHEMA_URL = new URL('../../server/openapi.yaml', import.meta.url);
const OUTPUT_PATH = 'src/services/api/generated/schema.ts';
const OUTPUT_URL = new URL(`../../${OUTPUT_PATH}`, import.meta.url);
const HEADER = `// Generated from server/openapi.yaml by \`npm run generate:api\`. Do not edit.

import type { UploadPart } from "../../device/camera";

`;

const nodes = await generateTypes(SCHEMA_URL, {
  // A request field with a server-side default stays optional.
  defaultNonNullable: false,
  transform(schema, { path }) {
    if (schema.format !== 'binary') {
      return undefined;
    }
    const isUpload = path?.startsWith('#/components/');
    return ts.factory.createTypeReferenceNode(
      isUpload ? 'UploadPart' : 'ArrayBuffer',
    );
  },
});
const source = HEADER + astToString(nodes);

const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
if (!values.check) {
  await mkdir(new URL('.', OUTPUT_URL), { recursive: true });
  await writeFile(OUTPUT_URL, source);
} else if (source !== (await readFile(OUTPUT_URL, 'utf8'))) {
  console.error(`${OUTPUT_PATH} is stale. Run \`npm run generate:api\`.`);
  process.exitCode = 1;
}
