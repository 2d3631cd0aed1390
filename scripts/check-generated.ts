import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OPENAPI_FILE_PATH = 'server/openapi.json';
const GENERATED_DIRECTORIES = [
  'server/migrations',
  'src/api/generated',
  'src/database/generated',
  'src/database/migrations',
];
const GENERATE_COMMAND = 'npm run generate && npm run generate:migration --prefix server';

function readGeneratedFiles(): Map<string, string> {
  const filePaths = GENERATED_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, withFileTypes: true }),
  )
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  return new Map(
    [OPENAPI_FILE_PATH, ...filePaths].map((filePath) => [filePath, readFileSync(filePath, 'utf8')]),
  );
}

const previousContents = readGeneratedFiles();
execSync(GENERATE_COMMAND, { stdio: 'pipe', encoding: 'utf8' });

for (const [filePath, content] of readGeneratedFiles()) {
  if (content !== previousContents.get(filePath)) {
    console.error(`${filePath} was out of date and has been regenerated. Review and commit it.`);
    process.exitCode = 1;
  }
}
