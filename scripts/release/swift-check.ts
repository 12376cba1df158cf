import assert from 'node:assert/strict';
import path from 'node:path';

import swiftLanguage from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { MOBILE_DIRECTORY } from './expo-cli';
import { listFiles, readText } from './files';

registerDynamicLanguage({ swift: swiftLanguage });

/** The parser recovers with an ERROR node, or with an empty leaf in place of a missing token. */
function findErrorNodes(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) return [node];
  return node.children().flatMap(findErrorNodes);
}

/** Returns the line numbers of the syntax errors in `source`. It checks no names or types. */
export function findSyntaxErrorLines(source: string): number[] {
  return findErrorNodes(parse('swift', source).root()).map((node) => node.range().start.line + 1);
}

export function checkSwiftSyntax(): void {
  const filePaths = listFiles(path.join(MOBILE_DIRECTORY, 'modules'), '.swift');
  assert(filePaths.length > 0, 'No Swift file was found');
  const errorLocations = filePaths.flatMap((filePath) =>
    findSyntaxErrorLines(readText(filePath)).map((line) => `${filePath}:${line}`),
  );
  assert.deepEqual(errorLocations, [], `Swift syntax errors:\n${errorLocations.join('\n')}`);
  console.log(`Swift: ${filePaths.length} files parse`);
}
