import {
  CompanionHarness,
  createDirectBridge,
  EXPIRED_PAIRING_CODE,
  PAIRING_CODE,
} from '@regnal/dev/companion';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';

import { CompanionApp } from './app';

const TWIN = { title: 'Twin', artist: 'Kite Season', durationMs: 180_000 };

function createHarness(songs, sentenceCount = songs.length) {
  const harness = new CompanionHarness([...songs, { title: 'Kept', durationMs: 60_000 }]);
  for (const song of harness.songs.slice(0, sentenceCount)) harness.addSentence(song);
  return harness;
}

function buildSongs(...titles) {
  return titles.map((title) => ({ title, artist: 'The Lanterns', durationMs: 192_000 }));
}

async function renderApp(companion, openAutomationSettings = jest.fn()) {
  await render(<CompanionApp bridge={createDirectBridge(companion, openAutomationSettings)} />);
  await screen.findByRole('heading');
}

async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

function getCodeCells() {
  return screen.getAllByLabelText(/^Pairing code/);
}

function getEnteredCode() {
  return getCodeCells()
    .map((cell) => cell.props.value)
    .join('')
    .trim();
}

async function pressKeys(keys) {
  for (const key of keys) {
    await fireEvent(getCodeCells()[0], 'keyPress', { nativeEvent: { key }, preventDefault() {} });
  }
}

describe('code entry', () => {
  beforeEach(async () => renderApp(await createHarness([]).launchCompanion()));

  test('shows typed lower case as upper case, and ignores separators', async () => {
    await pressKeys('k7-w q');

    expect(getEnteredCode()).toBe('K7WQ');
  });

  test('removes the last character on Backspace', async () => {
    await pressKeys(['k', '7', 'Backspace']);

    expect(getEnteredCode()).toBe('K');
  });

  test('replaces typed characters with a pasted code', async () => {
    await pressKeys('ab');

    await fireEvent.changeText(getCodeCells()[2], ' k7w-q4\n');

    expect(getEnteredCode()).toBe('K7WQ4');
  });

  test('spells the entered characters for a screen reader', async () => {
    await pressKeys('k7');

    expect(getCodeCells()[2]).toHaveAccessibleName('Pairing code, 2 of 5 characters entered: K 7');
  });

  test('cannot be submitted while it is incomplete', async () => {
    await pressKeys('k7wq');

    expect(screen.getByRole('button', { name: 'Pair' })).toBeDisabled();
  });

  test('says that a code has expired', async () => {
    await pressKeys(EXPIRED_PAIRING_CODE);

    await pressButton('Pair');

    expect(await screen.findByText('Code expired.')).toBeOnTheScreen();
  });

  test('starts a new code after a refused one', async () => {
    await pressKeys(EXPIRED_PAIRING_CODE);
    await pressButton('Pair');

    await pressKeys('k7');

    expect(getEnteredCode()).toBe('K7');
  });

  test('leads to the queue', async () => {
    await pressKeys(PAIRING_CODE);

    await pressButton('Pair');

    expect(await screen.findByText('Nothing to carry out')).toBeOnTheScreen();
  });
});

describe('the queue', () => {
  test('shows fallback labels for missing details', async () => {
    await renderApp(await createHarness([{ title: '', durationMs: 3_723_000 }]).pairCompanion());

    expect(screen.getByText('Untitled song')).toBeOnTheScreen();
    expect(screen.getByText(/Unknown artist.* · 1:02:03/)).toBeOnTheScreen();
  });

  test('disables Carry out while every row needs a pick', async () => {
    await renderApp(await createHarness([TWIN, TWIN], 1).pairCompanion());

    expect(screen.getByRole('button', { name: 'Carry out' })).toBeDisabled();
  });

  test('warns when most songs are absent', async () => {
    const harness = createHarness(buildSongs('One', 'Two'));
    for (const song of harness.songs.slice(0, 2)) harness.library.deleteSong(song.libraryId);

    await renderApp(await harness.pairCompanion());

    expect(screen.getByText(/Most of these songs aren’t on this Mac/)).toBeOnTheScreen();
  });

  test('unpairs after a confirmation', async () => {
    await renderApp(await createHarness(buildSongs('One')).pairCompanion());

    await pressButton('Unpair');
    await pressButton('Unpair this Mac');

    expect(await screen.findByText('Pair with your phone')).toBeOnTheScreen();
  });

  test('says that the Mac is still paired when unpairing fails', async () => {
    const harness = createHarness(buildSongs('One'));
    await renderApp(await harness.pairCompanion());
    harness.server.networkFault = { route: 'devices', loses: 'request' };

    await pressButton('Unpair');
    await pressButton('Unpair this Mac');

    expect(await screen.findByText(/This Mac is still paired/)).toBeOnTheScreen();
  });
});

describe('picking a track', () => {
  test('starts with no option selected', async () => {
    await renderApp(await createHarness([TWIN, TWIN], 1).pairCompanion());

    await pressButton('Twin: 2 songs match · Choose');

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
    expect(screen.getByRole('button', { name: 'Choose' })).toBeDisabled();
  });

  test('deletes the chosen track', async () => {
    const harness = createHarness([TWIN, { ...TWIN, cloudStatus: 'uploaded' }], 1);
    await renderApp(await harness.pairCompanion());

    await pressButton(/2 songs match/);
    await fireEvent.press(screen.getByRole('radio', { name: /Uploaded/ }));
    await pressButton('Choose');
    await pressButton('Carry out');
    await pressButton('Delete 1 song');

    await screen.findByText('1 song deleted');
    expect(harness.songs.map((song) => harness.hasSong(song))).toEqual([true, false, true]);
  });

  test('disables a track that another row uses', async () => {
    const harness = createHarness([TWIN, TWIN]);
    const companion = await harness.pairCompanion();
    await companion.pickTrack({
      sentenceId: 'sentence-1',
      persistentId: harness.songs[0].persistentId,
    });
    await renderApp(companion);

    await pressButton(/2 songs match/);

    expect(screen.getByRole('radio', { name: /Already chosen/ })).toBeDisabled();
  });
});

describe('the confirmation', () => {
  test('deletes nothing when it is cancelled', async () => {
    const harness = createHarness(buildSongs('One', 'Two'));
    await renderApp(await harness.pairCompanion());
    await pressButton('Carry out');
    expect(screen.getByText('Delete 2 songs?')).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(harness.library.getSongCount()).toBe(3);
  });

  test('names the uploaded songs', async () => {
    const upload = { title: 'Demo Tape', durationMs: 90_000, cloudStatus: 'uploaded' };
    await renderApp(await createHarness([...buildSongs('One'), upload]).pairCompanion());

    await pressButton('Carry out');

    const warning = screen.getByText(/There may be no other copy/).parent.parent;
    expect(within(warning).getByText('Demo Tape')).toBeOnTheScreen();
    expect(within(warning).queryByText('One')).toBeNull();
  });

  test('says that an absent song will be marked Struck', async () => {
    const harness = createHarness(buildSongs('One'));
    harness.library.deleteSong(harness.songs[0].libraryId);
    await renderApp(await harness.pairCompanion());

    await pressButton('Carry out');

    expect(screen.getByText('Mark 1 song Struck?')).toBeOnTheScreen();
  });
});

describe('the execution', () => {
  test('shows its progress, and stops after the current song', async () => {
    const harness = createHarness(buildSongs('One', 'Two'));
    let resumeExecution;
    jest
      .spyOn(harness.ports.journalStore, 'write')
      .mockReturnValueOnce(new Promise((resolve) => (resumeExecution = resolve)));
    await renderApp(await harness.pairCompanion());
    await pressButton('Carry out');
    await pressButton('Delete 2 songs');
    await screen.findByText('0 of 2 done');

    await pressButton('Stop');
    await act(async () => resumeExecution());

    expect(await screen.findByText('1 song deleted')).toBeOnTheScreen();
    expect(within(screen.getByLabelText('Two')).getByText('Not started')).toBeOnTheScreen();
  });

  test('says how to retry a reverted deletion', async () => {
    const harness = createHarness(buildSongs('One'));
    harness.library.updateSettings({ musicAppFault: 'reverted' });
    await renderApp(await harness.pairCompanion());

    await pressButton('Carry out');
    await pressButton('Delete 1 song');

    expect(await screen.findByText(/1 song stayed in Music/)).toBeOnTheScreen();
  });

  test('claims no count when the connection is lost before a report', async () => {
    const harness = createHarness(buildSongs('One'));
    harness.server.networkFault = { route: 'results', loses: 'request' };
    await renderApp(await harness.pairCompanion());

    await pressButton('Carry out');
    await pressButton('Delete 1 song');

    expect(await screen.findByText(/The connection was lost/)).toBeOnTheScreen();
    expect(screen.getByRole('heading')).toHaveTextContent('Interrupted');
  });
});

describe('a blocked queue', () => {
  test.each([
    ['automationDenied', 'Allow access to Music'],
    ['unavailable', 'Music isn’t responding'],
    ['unsynchronized', 'This Mac’s library is empty'],
  ])('explains the Music fault %s', async (musicAppFault, title) => {
    const harness = createHarness(buildSongs('One'));
    harness.library.updateSettings({ musicAppFault });

    await renderApp(await harness.pairCompanion());

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('asks for Sync Library when no track is in the cloud library', async () => {
    const harness = createHarness(buildSongs('One'));
    harness.library.updateSettings({ isSyncLibraryEnabled: false });

    await renderApp(await harness.pairCompanion());

    expect(screen.getByText('Turn on Sync Library')).toBeOnTheScreen();
  });

  test('opens System Settings when Automation is denied', async () => {
    const harness = createHarness(buildSongs('One'));
    harness.library.updateSettings({ musicAppFault: 'automationDenied' });
    const openAutomationSettings = jest.fn();
    await renderApp(await harness.pairCompanion(), openAutomationSettings);

    await pressButton('Open System Settings');

    expect(openAutomationSettings).toHaveBeenCalledTimes(1);
  });

  test('loads on Try again once the Mac is online', async () => {
    const harness = createHarness(buildSongs('One'));
    harness.server.networkFault = { route: 'pending', loses: 'request' };
    await renderApp(await harness.pairCompanion());
    harness.server.networkFault = null;

    await pressButton('Try again');

    expect(await screen.findByText('1 song awaits')).toBeOnTheScreen();
  });
});

test('Reload recovers from a queue that could not be rendered', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const companion = await createHarness(buildSongs('One')).pairCompanion();
  const [row] = companion.store.getState().rows;
  companion.store.setState({ rows: [{ ...row, sentence: { ...row.sentence, artist: null } }] });
  await renderApp(companion);

  await pressButton('Reload');

  expect(await screen.findByText('1 song awaits')).toBeOnTheScreen();
  consoleError.mockRestore();
});
