/** Writes the notices of the licences screen. With `--check`, fails if they are stale. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

interface Notice {
  name: string;
  license: string;
  text: string;
}

const ROOT_URL = new URL('../../', import.meta.url);
const OUTPUT_PATH = 'src/screens/settings/licenses/notices.json';
const APACHE_NOTICE =
  'Licensed under the Apache License, Version 2.0: https://www.apache.org/licenses/LICENSE-2.0';

function readText(path: string): string {
  return readFileSync(new URL(path, ROOT_URL), 'utf8');
}

/** Joins hard-wrapped lines and drops horizontal rules, so that the text wraps to the screen. */
function readLicenseText(path: string): string {
  return readText(path)
    .replace(/^[-=]{4,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

function buildPackageNotice(name: string): Notice {
  const directory = `node_modules/${name}`;
  const { license, homepage } = JSON.parse(
    readText(`${directory}/package.json`),
  );
  const fileName = readdirSync(new URL(directory, ROOT_URL)).find(entry =>
    /^licen[cs]e/i.test(entry),
  );
  const text = fileName
    ? readLicenseText(`${directory}/${fileName}`)
    : `Distributed under the ${license} licence: ${homepage}`;
  return { name, license, text };
}

const credits: Notice[] = [
  {
    name: 'Pretendard',
    license: 'OFL-1.1',
    text: readLicenseText('src/assets/fonts/LICENSE.txt'),
  },
  {
    name: 'Material Design Icons',
    license: 'Apache-2.0',
    text: `Icons by Pictogrammers (https://pictogrammers.com/library/mdi/).\n\n${APACHE_NOTICE}`,
  },
  {
    name: 'MediaPipe face detector',
    license: 'Apache-2.0',
    text: `The server finds faces with Google's MediaPipe full-range face detector, converted to ONNX and fine-tuned.\n\n${APACHE_NOTICE}`,
  },
  {
    name: 'Face Research Lab London Set',
    license: 'CC-BY-4.0',
    text: [
      'The eye check is trained on altered images from this set.',
      'DeBruine, L., & Jones, B. (2017). Face Research Lab London Set (Version 5). figshare. https://doi.org/10.6084/m9.figshare.5047666.v5',
      'https://creativecommons.org/licenses/by/4.0/',
    ].join('\n\n'),
  },
  {
    name: 'Statistics Korea SGIS, admdongkor',
    license: 'CC-BY-4.0, KOGL Type 1',
    text: [
      'This data is derived from administrative-dong boundaries released by Statistics Korea SGIS (https://sgis.kostat.go.kr) under KOGL Type 1, modified by vuski/admdongkor (https://github.com/vuski/admdongkor), distributed under CC BY 4.0.',
      'Chorong computed a centre point for each district. Most romanised names are from KOSTAT, through https://github.com/southkorea/southkorea-maps.',
    ].join('\n\n'),
  },
  {
    name: 'HIRA 건강보험심사평가원',
    license: 'KOGL Type 1',
    text: 'Clinic names, addresses and phone numbers can come from the hospital information (병원정보서비스) that the Health Insurance Review & Assessment Service publishes under KOGL Type 1.',
  },
  {
    name: 'DeviceKit',
    license: 'MIT',
    text: `The pixel densities of iPhones and iPads are from https://github.com/devicekit/DeviceKit.\n\n${readLicenseText('src/domain/iosPixelDensities.LICENSE.txt')}`,
  },
];

const packageNames = Object.keys(
  JSON.parse(readText('package.json')).dependencies,
);
const packages = packageNames.map(buildPackageNotice);
const output = `${JSON.stringify({ credits, packages }, null, 2)}\n`;

const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
if (!values.check) {
  writeFileSync(new URL(OUTPUT_PATH, ROOT_URL), output);
} else if (readText(OUTPUT_PATH) !== output) {
  console.error(`${OUTPUT_PATH} is stale. Run \`npm run generate:licenses\`.`);
  process.exitCode = 1;
}
