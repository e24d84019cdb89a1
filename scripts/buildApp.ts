// Exports the production entry as Hermes bundles into frontend/dist, checks them, and prints a Markdown table.
import { spawnSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'frontend/dist';
const MAX_BUNDLE_MEGABYTES = 6.5;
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

if (!process.env.EXPO_PUBLIC_API_URL) {
  exitWithError('Set EXPO_PUBLIC_API_URL to the server address, for example https://api.example.com');
}

// Without --clear, Metro's cache keeps the EXPO_PUBLIC_API_URL of an earlier build.
const { status } = spawnSync('expo', ['export', '--clear', '--source-maps'], {
  cwd: 'frontend',
  stdio: ['ignore', process.stderr, process.stderr],
});
if (status !== 0) exitWithError(`expo export failed with status ${status}`);

const bundles = Object.entries(readOutputJson<ExportMetadata>('metadata.json').fileMetadata).map(
  ([platform, { bundle }]) => ({
    platform,
    megabytes: statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / 1e6,
    sources: readOutputJson<{ sources: string[] }>(`${bundle}.map`).sources,
  }),
);

console.log('| Hermes bundle | Target | Measured | Fonts |\n| --- | --- | --- | --- |');
for (const { platform, megabytes, sources } of bundles) {
  const fonts = sources.filter((source) => /\.[ot]tf$/.test(source)).map((source) => path.parse(source).name);
  console.log(
    `| ${platform} | ≤ ${MAX_BUNDLE_MEGABYTES} MB | ${megabytes.toFixed(2)} MB | ${fonts.sort().join(', ')} |`,
  );

  const developmentSource = sources.find((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSource) exitWithError(`The ${platform} bundle contains the development module ${developmentSource}`);
  if (megabytes > MAX_BUNDLE_MEGABYTES) exitWithError(`The ${platform} bundle exceeds ${MAX_BUNDLE_MEGABYTES} MB`);
}
console.log();
