// Fails when `npm run generate` changes a generated file.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const GENERATED_PATHS = [
  'server/openapi.json',
  'server/drizzle',
  'src/api/generated',
  'src/engraving/generated',
];

function listFiles(filePath: string): string[] {
  if (statSync(filePath).isFile()) return [filePath];
  return readdirSync(filePath).flatMap((name) => listFiles(path.join(filePath, name)));
}

function readGeneratedFiles(): Map<string, string> {
  return new Map(
    GENERATED_PATHS.flatMap(listFiles).map((filePath) => [
      filePath,
      readFileSync(filePath, 'utf8'),
    ]),
  );
}

const filesBefore = readGeneratedFiles();
execSync('npm run generate', { stdio: 'inherit' });
const stalePaths = Array.from(readGeneratedFiles())
  .filter(([filePath, text]) => filesBefore.get(filePath) !== text)
  .map(([filePath]) => filePath);

if (stalePaths.length > 0) {
  throw new Error(`Stale generated files were rewritten; commit them: ${stalePaths.join(', ')}`);
}
console.log(`${filesBefore.size} generated files are up to date.`);
