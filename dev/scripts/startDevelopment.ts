/** Prepares the database, then runs every development process until Ctrl-C. */
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import concurrently from 'concurrently';
import waitOn from 'wait-on';

import {
  PYTHON_ENVIRONMENT,
  SERVER_DIRECTORY,
  STATE_DIRECTORY,
  VIRTUALENV_BIN_DIRECTORY,
} from './serverEnvironment';

const SUMMARY = `
  Chorong is running. Ctrl-C stops everything.

  Preview   http://localhost:5173
  API       http://localhost:8000
  Metro     http://localhost:8081

  Guardian      parent@example.com
  Coordinator   coordinator@example.com
  Operator      operator@example.com, password chorong-operator, at http://localhost:8000/admin/

  Sign-in codes are printed here and saved in .dev/mail/.
`;

const serverOptions = {
  cwd: SERVER_DIRECTORY,
  env: {
    ...process.env,
    ...PYTHON_ENVIRONMENT,
    DJANGO_SETTINGS_MODULE: 'dev.server.settings',
  },
};

/** Exits when the command fails, which has then printed its own reason. */
function runManagementCommand(...commandArguments: string[]): void {
  const { status } = spawnSync('python', ['manage.py', ...commandArguments], {
    ...serverOptions,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
}

if (!existsSync(path.join(VIRTUALENV_BIN_DIRECTORY, 'uvicorn'))) {
  console.error(
    "The server's packages are missing. With Python 3.11+ and Poetry 2, run: poetry -C server install --compile",
  );
  process.exit(1);
}

mkdirSync(STATE_DIRECTORY, { recursive: true });
runManagementCommand('create_database');
runManagementCommand('check_redis');
console.log('Migrating the database and loading the demo data...');
runManagementCommand('migrate', '--verbosity=0');
runManagementCommand('load_demo_data');

const { result } = concurrently(
  [
    {
      ...serverOptions,
      name: 'api',
      command:
        'uvicorn config.asgi:application --port 8000 --reload --reload-dir chorong --reload-dir config',
    },
    {
      ...serverOptions,
      name: 'jobs',
      command:
        'celery --app config --quiet worker --beat --pool solo --schedule ../.dev/celerybeat',
    },
    {
      ...serverOptions,
      name: 'mail',
      command: 'python -m dev.server.mail_catcher 1025',
    },
    { name: 'metro', command: 'react-native start --no-interactive' },
    { name: 'preview', command: 'vite dev/preview' },
  ],
  {
    killOthersOn: ['failure'],
    killTimeout: 10_000,
    prefixColors: 'auto',
    padPrefix: true,
  },
);

waitOn({
  resources: ['http-get://127.0.0.1:8000/health', 'http-get://127.0.0.1:5173'],
  proxy: false,
}).then(() => console.log(SUMMARY));

result.then(
  () => process.exit(0),
  () => process.exit(1),
);
