// Writes server/openapi.json and the TypeScript client generated from it.
// With --check, generates both in a temporary directory and fails if the committed ones differ.
import { createClient } from '@hey-api/openapi-ts';
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';
import { isDeepStrictEqual } from 'node:util';

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const DOCUMENT_PATH = 'server/openapi.json';
const CLIENT_PATH = 'packages/core/src/api/generated';

async function generateFiles(rootDirectory) {
  const document = execFileSync('poetry', ['run', 'python', '-m', 'scripts.print_openapi'], {
    cwd: join(REPOSITORY_DIRECTORY, 'server'),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  mkdirSync(join(rootDirectory, 'server'), { recursive: true });
  writeFileSync(join(rootDirectory, DOCUMENT_PATH), document);
  await createClient({
    input: join(rootDirectory, DOCUMENT_PATH),
    output: {
      path: join(rootDirectory, CLIENT_PATH),
      tsConfigPath: join(REPOSITORY_DIRECTORY, 'packages/core/tsconfig.json'),
    },
    logs: { file: false, level: 'silent' },
    plugins: [
      { name: '@hey-api/client-axios', baseUrl: false },
      '@hey-api/typescript',
      // With no shared default client, each call names the client, and so the user, it acts for.
      { name: '@hey-api/sdk', client: false },
    ],
  });
}

function readFiles(rootDirectory) {
  const clientPaths = readdirSync(join(rootDirectory, CLIENT_PATH), {
    recursive: true,
    withFileTypes: true,
  })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(rootDirectory, join(entry.parentPath, entry.name)));
  return new Map(
    [DOCUMENT_PATH, ...clientPaths].map((path) => [
      path,
      readFileSync(join(rootDirectory, path), 'utf8'),
    ]),
  );
}

async function checkFiles() {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'regnal-api-'));
  try {
    await generateFiles(temporaryDirectory);
    if (!isDeepStrictEqual(readFiles(temporaryDirectory), readFiles(REPOSITORY_DIRECTORY))) {
      console.error(`${DOCUMENT_PATH} or ${CLIENT_PATH} is stale. Run: npm run generate:api`);
      process.exitCode = 1;
    }
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

await (process.argv.includes('--check') ? checkFiles() : generateFiles(REPOSITORY_DIRECTORY));
