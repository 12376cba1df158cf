import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBundles } from './bundle-check';
import { checkPrebuild } from './prebuild-check';
import { checkSwiftSyntax } from './swift-check';

const scratchDirectory = mkdtempSync(path.join(tmpdir(), 'regnal-release-'));
try {
  checkSwiftSyntax();
  checkPrebuild(scratchDirectory);
  checkBundles(path.join(scratchDirectory, 'bundles'));
} finally {
  rmSync(scratchDirectory, { recursive: true });
}
