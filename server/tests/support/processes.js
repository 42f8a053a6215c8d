import { spawn } from 'node:child_process';
import { once } from 'node:events';

const REPOSITORY_DIRECTORY = new URL('../../..', import.meta.url);

/** Runs a script of this repository. `exit` resolves to { exitCode, output }. */
export function startScript(scriptPath, environment) {
  const child = spawn(process.execPath, [scriptPath], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, ...environment },
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  return { child, exit, getOutput: () => output };
}

export function runScript(scriptPath, environment) {
  return startScript(scriptPath, environment).exit;
}
