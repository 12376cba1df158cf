import assert from 'node:assert/strict';
import path from 'node:path';

import { MOBILE_DIRECTORY, runExpoCommand } from './expo-cli';
import { listFiles, readText } from './files';

/** A file that each bundle must contain, which shows that the right entry point was exported. */
const REQUIRED_SOURCES = {
  ios: '/packages/mobile/src/services/ios/ios-player.ts',
  android: '/packages/mobile/src/services/android-services.ts',
  web: '/packages/mobile/index.web.ts',
};

/** The web export writes an index map, which has a section per module. */
type SourceMap = { sources: string[] } | { sections: { map: SourceMap }[] };

function listSources(sourceMap: SourceMap): string[] {
  if ('sources' in sourceMap) return sourceMap.sources;
  return sourceMap.sections.flatMap(({ map }) => listSources(map));
}

/** Returns the source map paths, relative to the repository, of development and test code. */
export function findDevSources(sources: readonly string[]): string[] {
  return sources.filter(
    (source) =>
      /^\/(dev|e2e|benchmarks|server|node_modules\/@regnal\/dev)\//.test(source) ||
      /^\/packages\/(?!.*\/node_modules\/).*(\/testing\/|\.test\.tsx?$)/.test(source),
  );
}

/** Exports the production bundles into `outputDirectory`, and checks what each was built from. */
export function checkBundles(outputDirectory: string): void {
  const args = ['export', '--source-maps', '--output-dir', outputDirectory];
  // Hermes has no bytecode compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  runExpoCommand('expo', args, MOBILE_DIRECTORY);

  for (const [platform, requiredSource] of Object.entries(REQUIRED_SOURCES)) {
    const mapPaths = listFiles(path.join(outputDirectory, '_expo/static/js', platform), '.map');
    const sources = mapPaths.flatMap((mapPath) =>
      listSources(JSON.parse(readText(mapPath)) as SourceMap),
    );
    assert(sources.includes(requiredSource), `The ${platform} bundle lacks ${requiredSource}`);
    assert.deepEqual(findDevSources(sources), [], `The ${platform} bundle contains dev code`);
    console.log(`${platform} bundle: ${sources.length} sources, none from dev/ or a test`);
  }
}
