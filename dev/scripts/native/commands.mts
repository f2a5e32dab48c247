import { execFileSync } from 'node:child_process';

/** Returns the command's stdout. A failure throws an error that includes its stderr. */
export function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

export function runReactNative(args: string[]): string {
  return runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    ...args,
  ]);
}
