/** Regenerates the generated files, and fails if that changed any of them. */
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const GENERATED_DIRECTORIES = ['src/api/generated', 'assets/data'];

function readGeneratedFiles(): Map<string, string> {
  const filePaths = GENERATED_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory).map((fileName) => path.join(directory, fileName)),
  );
  return new Map(
    ['server/openapi.yaml', ...filePaths].map((filePath) => [filePath, readFileSync(filePath, 'utf8')]),
  );
}

const previousFiles = readGeneratedFiles();
execSync('npm run --silent generate', { stdio: 'inherit' });

for (const [filePath, content] of readGeneratedFiles()) {
  if (content !== previousFiles.get(filePath)) {
    console.error(`${filePath} was stale and has been regenerated. Commit it.`);
    process.exitCode = 1;
  }
}
