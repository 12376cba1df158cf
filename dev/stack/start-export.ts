// Playwright's stack: as `npm run dev`, but the bundle is exported once and served as files.
import path from 'node:path';

import { createStaticSource, startAppServers } from './app-servers';
import { startBackend } from './backend';
import { buildExpoProcess } from './expo-process';
import { DEV_DIRECTORY, readSettings } from './settings';
import { runSupervised } from './supervisor';

runSupervised(async (supervisor) => {
  const settings = readSettings(process.env);
  const exportDirectory = path.join(DEV_DIRECTORY, 'dist', String(settings.basePort));

  await startBackend(supervisor, settings, (line) => {
    if (!line.includes('/sign-in#')) console.log(`[api] ${line}`);
  });
  await supervisor.runTask(
    buildExpoProcess(
      ['export', '--platform', 'web', '--output-dir', exportDirectory],
      settings.basePort,
    ),
  );
  await startAppServers(settings, createStaticSource(exportDirectory));
});
