import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

function readSwift(directoryName) {
  const directory = path.join(__dirname, directoryName, 'ios');
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.swift'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n');
}

function readInterfaceMembers(filePath, interfaceName) {
  const text = readFileSync(path.resolve(__dirname, filePath), 'utf8');
  const { statements } = ts.createSourceFile(filePath, text, ts.ScriptTarget.Latest);
  return statements.find((statement) => statement.name?.text === interfaceName).members;
}

function listMemberNames(filePath, interfaceName) {
  return readInterfaceMembers(filePath, interfaceName)
    .map((member) => member.name.text)
    .sort();
}

describe.each([
  ['regnal-music', 'Music'],
  ['regnal-store', 'Store'],
])('the Swift of %s and its TypeScript declaration', (directoryName, prefix) => {
  const swift = readSwift(directoryName);
  const declarationPath = `${directoryName}/index.ts`;

  it('have the same module name', () => {
    const expectedName = require(`./${directoryName}`)[`${prefix.toUpperCase()}_MODULE_NAME`];

    expect(listMatches(swift, /\bName\("(\w+)"\)/g)).toEqual([expectedName]);
  });

  it('have the same functions, with the same parameters in the same order', () => {
    const swiftSignatures = [...swift.matchAll(/Function\("(\w+)"\)(?: \{ \((.*?)\))?/g)].map(
      ([, name, parameters = '']) => `${name}(${parameters.match(/\w+(?=:)/g) ?? ''})`,
    );
    const declaredSignatures = readInterfaceMembers(declarationPath, `${prefix}Module`)
      .filter(({ name }) => name.text !== 'addListener')
      .map(({ name, parameters }) => `${name.text}(${parameters.map((item) => item.name.text)})`);

    expect(swiftSignatures.sort()).toEqual(declaredSignatures.sort());
  });

  it('have the same events', () => {
    const [eventList] = listMatches(swift, /\bEvents\((.*)\)/g);

    expect(listMatches(eventList, /"(\w+)"/g)).toEqual(
      listMemberNames(declarationPath, `${prefix}Events`),
    );
  });

  it('agree on the events that are sent', () => {
    expect(listMatches(swift, /sendEvent\("(\w+)"/g)).toEqual(
      listMemberNames(declarationPath, `${prefix}Events`),
    );
  });
});

it.each([
  ['regnal-music', 'DataResponseRecord', 'regnal-music/index.ts', 'DataResponse'],
  ['regnal-music', 'ResolvedSongRecord', 'regnal-music/index.ts', 'ResolvedSong'],
  ['regnal-music', 'PlayerSnapshotRecord', 'regnal-music/index.ts', 'PlayerSnapshot'],
  ['regnal-music', 'SubscriptionRecord', '../../core/src/ports/music-port.ts', 'MusicSubscription'],
  ['regnal-store', 'TransactionRecord', 'regnal-store/index.ts', 'NativeTransaction'],
  ['regnal-store', 'PurchaseRecord', 'regnal-store/index.ts', 'NativePurchase'],
])('%s declares the fields of %s in both languages', (directoryName, record, filePath, type) => {
  const recordPattern = new RegExp(`struct ${record}: Record \\{([^}]*)\\}`, 'g');
  const [recordBody] = listMatches(readSwift(directoryName), recordPattern);

  expect(listMatches(recordBody, /@Field var (\w+)/g)).toEqual(listMemberNames(filePath, type));
});

it('regnal-music declares the same error codes in both languages', () => {
  const declaration = readFileSync(path.join(__dirname, 'regnal-music/index.ts'), 'utf8');

  expect(listMatches(readSwift('regnal-music'), /"(ERR_\w+)"/g)).toEqual(
    listMatches(declaration, /'(ERR_\w+)'/g),
  );
});
