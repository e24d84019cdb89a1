// Exports the production entry as Hermes bundles into frontend/dist, checks them, and prints a Markdown table.
import { spawnSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'frontend/dist';
const MAX_BUNDLE_MEGABYTES = 6.5;
const APP_FONTS = ['Inter_400Regular', 'Inter_500Medium', 'Inter_600SemiBold', 'Inter_700Bold', 'Ionicons'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/frontend\/(dev\/|test\/|.*\.test\.tsx?$)/;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function readOutputJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8')) as Content;
}

function getMegabytes(filePaths: string[]): number {
  return filePaths.reduce((byteCount, filePath) => byteCount + statSync(filePath).size, 0) / 1e6;
}

function printRow(cells: string[], isMet: boolean): void {
  console.log(`| ${cells.join(' | ')} | ${isMet ? 'met' : '**missed**'} |`);
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundlePath}.map`);
  const developmentSource = sources.find((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSource) exitWithError(`The ${platform} bundle contains the development module ${developmentSource}`);

  const megabytes = getMegabytes([path.join(OUTPUT_DIRECTORY, bundlePath)]);
  const isWithinLimit = megabytes <= MAX_BUNDLE_MEGABYTES;
  printRow([`Hermes bundle, ${platform}`, `≤ ${MAX_BUNDLE_MEGABYTES} MB`, `${megabytes.toFixed(2)} MB`], isWithinLimit);
  if (!isWithinLimit) exitWithError(`The ${platform} bundle exceeds ${MAX_BUNDLE_MEGABYTES} MB`);

  // Not an error, because expo-router itself imports Material Symbols on Android.
  const unusedFonts = sources.filter(
    (source) => /\.[ot]tf$/.test(source) && !APP_FONTS.includes(path.parse(source).name),
  );
  const fontMegabytes = getMegabytes(unusedFonts.map((source) => path.join('.', source)));
  printRow(
    [`Unused fonts, ${platform}`, '0', `${unusedFonts.length} (${fontMegabytes.toFixed(1)} MB)`],
    unusedFonts.length === 0,
  );
}

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) exitWithError('Set EXPO_PUBLIC_API_URL to the server address, for example https://api.example.com');

// Metro's cache, under TMPDIR, keeps the EXPO_PUBLIC_API_URL of an earlier build, so each value has its own.
const cacheDirectory = path.join(tmpdir(), `pictostep-build-${hash('sha256', apiUrl).slice(0, 12)}`);
mkdirSync(cacheDirectory, { recursive: true });
const { status } = spawnSync('expo', ['export', '--source-maps'], {
  cwd: 'frontend',
  env: { ...process.env, TMPDIR: cacheDirectory },
  stdio: ['ignore', process.stderr, process.stderr],
});
if (status !== 0) exitWithError(`expo export failed with status ${status}`);

const { fileMetadata } = readOutputJson<ExportMetadata>('metadata.json');
console.log('| Build | Target | Measured | Result |\n| --- | --- | --- | --- |');
for (const [platform, { bundle }] of Object.entries(fileMetadata)) checkBundle(platform, bundle);
console.log();
