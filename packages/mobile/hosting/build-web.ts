/** Builds the web client, the Android player page and the host's files. Usage: [outputDirectory] */
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { loadProjectEnv } from '@expo/env';
import { buildSync } from 'esbuild';

import createConfig from '../app.config';
import { PLAYER_PAGE_PATH } from '../src/services/webview-player/bridge-protocol';
import { buildHostingFiles } from './hosting-files';
import { readHostingSettings } from './hosting-settings';

const projectDirectory = path.resolve(__dirname, '..');
const outputDirectory = path.resolve(projectDirectory, process.argv[2] ?? 'dist');

loadProjectEnv(projectDirectory, { mode: 'production' });
const settings = readHostingSettings(createConfig(), process.env);

// Metro inlines the settings, so a cached module could hold those of an earlier build.
const exportArguments = ['export', '--platform', 'web', '--clear', '--output-dir', outputDirectory];
execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
  cwd: projectDirectory,
  stdio: 'inherit',
});

buildSync({
  entryPoints: [path.join(projectDirectory, 'src/services/webview-player/player-page-entry.ts')],
  outfile: path.join(outputDirectory, PLAYER_PAGE_PATH.replace(/\.html$/, '.js')),
  bundle: true,
  minify: true,
  target: 'es2022',
});

for (const [filePath, content] of Object.entries(buildHostingFiles(settings))) {
  const outputPath = path.join(outputDirectory, filePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, `${JSON.stringify(content, null, 2)}\n`);
}
