/** Runs `npm run generate`, and fails if that changed a file. */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_FILES = [
  'server/openapi.json',
  'src/api/schema.d.ts',
  'src/i18n/locales/en/messages.po',
  'src/i18n/locales/en/messages.ts',
];

const previousContents = GENERATED_FILES.map((file) => readFileSync(file));
execFileSync('npm', ['run', '--silent', 'generate'], { stdio: ['ignore', 'ignore', 'inherit'] });

const staleFiles = GENERATED_FILES.filter(
  (file, index) => !previousContents[index]?.equals(readFileSync(file)),
);
if (staleFiles.length > 0) {
  console.error(`These files were stale and have been regenerated: ${staleFiles.join(', ')}`);
  process.exitCode = 1;
}
