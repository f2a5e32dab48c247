import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const STATE_DIRECTORY = path.join(ROOT_DIRECTORY, '.dev');
export const VIRTUALENV_BIN_DIRECTORY = path.join(
  SERVER_DIRECTORY,
  '.venv/bin',
);

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres:///chorong';
export const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0';

/** Activates the server's virtual environment and makes the `dev` package importable. */
export const PYTHON_ENVIRONMENT = {
  PATH: [VIRTUALENV_BIN_DIRECTORY, process.env.PATH].join(path.delimiter),
  PYTHONPATH: [ROOT_DIRECTORY, SERVER_DIRECTORY].join(path.delimiter),
  PYTHONUNBUFFERED: '1',
};
