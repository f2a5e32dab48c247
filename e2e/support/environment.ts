import path from 'node:path';

import {
  DATABASE_URL,
  REDIS_URL,
  STATE_DIRECTORY,
} from '../../dev/scripts/serverEnvironment';

/** Selects the ports, database and Redis index, so that several runs can share a machine. */
const INSTANCE_INDEX = Number(process.env.E2E_INSTANCE ?? 15);

if (
  !Number.isInteger(INSTANCE_INDEX) ||
  INSTANCE_INDEX < 1 ||
  INSTANCE_INDEX > 15
) {
  throw new Error('E2E_INSTANCE must be an integer from 1 to 15.');
}

function replaceUrlPath(url: string, pathname: string): string {
  return Object.assign(new URL(url), { pathname }).href;
}

export const API_PORT = 8100 + INSTANCE_INDEX;
export const PREVIEW_PORT = 5200 + INSTANCE_INDEX;
export const SMTP_PORT = 2600 + INSTANCE_INDEX;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const E2E_DATABASE_URL = replaceUrlPath(
  DATABASE_URL,
  `/chorong_e2e_${INSTANCE_INDEX}`,
);
export const E2E_REDIS_URL = replaceUrlPath(REDIS_URL, `/${INSTANCE_INDEX}`);
export const INSTANCE_NAME = `e2e-${INSTANCE_INDEX}`;
export const INSTANCE_DIRECTORY = path.join(STATE_DIRECTORY, INSTANCE_NAME);
