/** Exports the iOS and Android bundles into dist/, then checks their sources and sizes. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { EXPO_ENVIRONMENT } from './expoEnvironment';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const BYTES_PER_MB = 1_000_000;
const BUNDLE_BUDGET_MB = 8;
const ASSET_BUDGET_MB = 25;
const TOOLING_SOURCE = /^\/?(server\/)?(dev|test|tests|e2e|scripts|training)\/|\.test\.tsx?$/;

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function checkSize(label: string, files: string[], budgetMb: number): void {
  const sizeMb = files.reduce((total, file) => total + statSync(file).size, 0) / BYTES_PER_MB;
  console.log(`${label}: ${sizeMb.toFixed(2)} MB (budget ${budgetMb} MB)`);
  if (sizeMb === 0) reportFailure(`${label}: the export holds no such files`);
  if (sizeMb > budgetMb) reportFailure(`${label} exceeds its budget`);
}

function checkSources(sourceMapFiles: string[]): void {
  const sources = sourceMapFiles
    .flatMap((file): string[] => JSON.parse(readFileSync(file, 'utf8')).sources)
    .map((source) => source.replace(process.cwd(), ''));
  // Finding the entry point proves that the sources have the form that TOOLING_SOURCE expects.
  if (!sources.some((source) => /^\/?src\/registerApp\.tsx$/.test(source))) {
    reportFailure('No source map lists src/registerApp.tsx');
  }
  const toolingSources = sources.filter((source) => TOOLING_SOURCE.test(source));
  console.log(`Sources: ${sources.length}, from development code: ${toolingSources.length}`);
  toolingSources.forEach((source) => reportFailure(`A release bundle holds ${source}`));
}

execFileSync(
  'expo',
  [
    'export',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ],
  { stdio: ['ignore', 'ignore', 'inherit'], env: { ...process.env, ...EXPO_ENVIRONMENT } },
);

const files = readdirSync(OUTPUT_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .map((name) => path.join(OUTPUT_DIRECTORY, name))
  .filter((file) => statSync(file).isFile());

checkSources(files.filter((file) => file.endsWith('.map')));
for (const platform of PLATFORMS) {
  const bundleFiles = files.filter(
    (file) => file.includes(`/${platform}/`) && file.endsWith('.hbc'),
  );
  checkSize(`Hermes bundle (${platform})`, bundleFiles, BUNDLE_BUDGET_MB);
}
// Both platforms' assets together, which bounds each platform's from above.
checkSize(
  'Assets',
  files.filter((file) => !/\.(hbc|map)$/.test(file)),
  ASSET_BUDGET_MB,
);
