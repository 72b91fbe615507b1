/** Builds and starts the dev server, then starts Expo on the next port. */
import { spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

if (existsSync('.env')) process.loadEnvFile();
const apiPort = Number(process.env.DEV_PORT ?? 8080);

async function isServerReady(): Promise<boolean> {
  const response = await fetch(`http://127.0.0.1:${apiPort}/healthz`).catch(() => undefined);
  return response?.ok ?? false;
}

/** Starts a process whose exit ends this script, and which ends when this script does. */
function startProcess(command: string, commandArguments: string[], cwd: string): void {
  const child = spawn(command, commandArguments, { cwd, stdio: 'inherit' });
  child.on('exit', (code) => process.exit(code ?? 1));
  process.on('exit', () => child.kill());
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));

console.log('Compiling the server. The first build takes a few minutes.');
if (spawnSync('npm', ['run', '--silent', 'build:dev-server'], { stdio: 'inherit' }).status !== 0) process.exit(1);

startProcess('../.local/dev-server', ['-port', String(apiPort), ...process.argv.slice(2)], 'backend');
while (!(await isServerReady())) await sleep(POLL_INTERVAL_MS);
// NativeWind adds its styles to a phone's bundle only when the working directory is the Expo project.
startProcess('expo', ['start', '--go', '--port', String(apiPort + 1)], 'frontend/dev');
