/** Builds the iOS and Android production bundles, and fails if they or the server binary hold dev or test code. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'frontend/dist';
const MAX_BUNDLE_BYTES = 8_000_000;
const APP_STAND_IN = /frontend\/(dev|tests)\/|\.test\.tsx?$/;
const SERVER_STAND_IN = /^zameel\/(dev|test)\b/;

type ExportMetadata = { fileMetadata: Record<string, { bundle: string }> };

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, 'utf8'));
}

/** `entry` must be among the names, which shows that they have the form that the pattern expects. */
function requireNoStandIns(artifact: string, names: string[], entry: string, standInPattern: RegExp): void {
  if (!names.some((name) => name.endsWith(entry))) throw new Error(`${artifact} does not list its entry ${entry}`);
  const standIns = names.filter((name) => standInPattern.test(name));
  if (standIns.length > 0) throw new Error(`${artifact} contains ${standIns.join(', ')}`);
  console.log(`${artifact}: none of ${names.length} modules is dev or test code`);
}

const serverPackages = execFileSync('go', ['list', '-deps', './cmd/zameel'], { cwd: 'backend', encoding: 'utf8' });
requireNoStandIns('server binary', serverPackages.trim().split('\n'), 'zameel/cmd/zameel', SERVER_STAND_IN);

execFileSync('expo', ['export', '--platform', 'ios', '--platform', 'android', '--source-maps'], {
  cwd: 'frontend',
  env: { EXPO_PUBLIC_API_URL: 'https://api.zameel.example', ...process.env },
  stdio: ['ignore', 'ignore', 'inherit'],
});
const { fileMetadata } = readJson<ExportMetadata>(`${OUTPUT_DIRECTORY}/metadata.json`);
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { sources } = readJson<{ sources: string[] }>(`${OUTPUT_DIRECTORY}/${bundle}.map`);
  requireNoStandIns(`${platform} bundle`, sources, 'frontend/index.ts', APP_STAND_IN);
  const { size } = statSync(`${OUTPUT_DIRECTORY}/${bundle}`);
  console.log(`${platform} bundle: ${(size / 1e6).toFixed(2)} MB`);
  if (size > MAX_BUNDLE_BYTES) throw new Error(`${platform} bundle has ${size} bytes, more than ${MAX_BUNDLE_BYTES}`);
}
