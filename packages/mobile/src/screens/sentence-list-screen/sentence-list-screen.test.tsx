import { buildLibrarySong } from '@regnal/core/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { useUnlockStore } from '../../stores/unlock-store';
import { createFakeClient, TEST_NOW } from '../../testing/fake-client';
import { pressButton } from '../../testing/press-button';
import { renderScreen } from '../../testing/render-screen';
import { buildSentence } from '../../testing/sentence-factory';
import { SentenceListScreen } from '.';

const SENT_AT = new Date(TEST_NOW).toISOString();

function renderSentences(sentences, state = {}, options = {}) {
  return renderScreen(<SentenceListScreen />, { sentences: { sentences, ...state }, ...options });
}

function buildFailure(type, errorCode, libraryIds = ['i.Harbor']) {
  return { id: 'change-1', type, errorCode, libraryIds };
}

describe('rows', () => {
  it('counts the rows of each state in its tab', async () => {
    await renderSentences([
      buildSentence('Harbor'),
      buildSentence('Tide'),
      buildSentence('Gull', { state: 'struck' }),
    ]);

    for (const name of ['Awaiting 2', 'Struck 1', 'Spared 0']) {
      expect(screen.getByRole('tab', { name })).toBeOnTheScreen();
    }
  });

  it('lists only the selected state, with the date of the change', async () => {
    const stateChangedAt = new Date(2027, 0, 3).toISOString();
    await renderSentences([
      buildSentence('Harbor'),
      buildSentence('Gull', { state: 'struck', stateChangedAt }),
    ]);

    await fireEvent.press(screen.getByRole('tab', { name: 'Struck 1' }));

    expect(screen.getByLabelText('Gull, The Night Ferries, Struck, Jan 3')).toBeOnTheScreen();
    expect(screen.queryByText('Harbor')).toBeNull();
  });

  it('shows the empty state when nothing awaits', async () => {
    await renderSentences([]);

    expect(screen.getByText('No one awaits the axe.')).toBeOnTheScreen();
  });

  it('does not claim to be empty while it loads', async () => {
    await renderSentences([], { isLoaded: false });

    expect(screen.getByRole('progressbar', { name: 'Opening the Register' })).toBeOnTheScreen();
  });

  it('marks a row whose change has not reached Apple Music', async () => {
    await renderSentences([buildSentence('Harbor')], { pendingLibraryIds: new Set(['i.Harbor']) });

    expect(screen.getByLabelText(/^Harbor, .*Waiting to sync$/)).toBeOnTheScreen();
  });

  it('renders only a window of 10,000 rows', async () => {
    await renderSentences(Array.from({ length: 10_000 }, (_, index) => buildSentence(`S${index}`)));

    expect(screen.getAllByText(/^S\d+$/).length).toBeLessThan(50);
  });
});

describe('search', () => {
  async function searchFor(query) {
    await pressButton('Search');
    await fireEvent.changeText(screen.getByLabelText('Title, artist or album'), query);
  }

  it('ignores case and accents', async () => {
    await renderSentences([buildSentence('Déjà Vu'), buildSentence('Harbor')]);

    await searchFor('DEJA');

    expect(screen.getByText('Déjà Vu')).toBeOnTheScreen();
    expect(screen.queryByText('Harbor')).toBeNull();
  });

  it('ignores a late layout event from a row that the search removed', async () => {
    await renderSentences([buildSentence('Harbor'), buildSentence('Tide')]);
    const [secondRow] = screen.container.queryAll(({ props }) => props.index === 1);
    const { onLayout } = secondRow.props;

    await searchFor('harbor');

    expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 68 } } })).not.toThrow();
  });

  it('points to matches under another tab', async () => {
    await renderSentences([buildSentence('Harbor'), buildSentence('Gull', { state: 'struck' })]);

    await searchFor('gull');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Struck 1' })).toBeOnTheScreen();
  });
});

describe('revocation', () => {
  it("revokes through the row's accessibility action", async () => {
    const { client } = await renderSentences([buildSentence('Harbor')]);

    await fireEvent(screen.getByLabelText(/^Harbor/), 'accessibilityAction', {
      nativeEvent: { actionName: 'revoke' },
    });

    expect(client.sentences.revokeSentence).toHaveBeenCalledWith('sentence-Harbor');
  });

  it("revokes from the row's details, even when the account is locked", async () => {
    const options = { account: { isUnlocked: false } };
    const { client } = await renderSentences([buildSentence('Harbor')], {}, options);

    await pressButton(/^Harbor/);
    await pressButton('Show mercy');

    expect(client.sentences.revokeSentence).toHaveBeenCalledWith('sentence-Harbor');
  });

  it('revokes with a button in the web client', async () => {
    const { client } = await renderSentences([buildSentence('Harbor')], {}, { clientType: 'web' });

    await pressButton('Show mercy to Harbor');

    expect(client.sentences.revokeSentence).toHaveBeenCalledWith('sentence-Harbor');
  });

  it('says that an offline revocation does not count yet', async () => {
    await renderSentences([buildSentence('Harbor')], {}, { sync: { status: 'offline' } });

    await pressButton(/^Harbor/);
    await pressButton('Show mercy');

    expect(await screen.findByText(/It counts once you’re back online/)).toBeOnTheScreen();
  });

  it('offers no revocation for a struck row', async () => {
    await renderSentences([buildSentence('Harbor', { state: 'struck' })]);
    await fireEvent.press(screen.getByRole('tab', { name: 'Struck 1' }));

    await pressButton(/^Harbor/);

    expect(screen.getByText('Deleted from your library.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Show mercy' })).toBeNull();
  });
});

describe('warrants', () => {
  const unsent = { unsentSentenceIds: ['sentence-Harbor'] };

  it('explains the first warrant before submitting it', async () => {
    const { client } = await renderSentences([buildSentence('Harbor')], unsent);

    await pressButton('Send warrant · 1 song');

    expect(screen.getByText(/This phone deletes nothing/)).toBeOnTheScreen();
    expect(client.sentences.submitWarrant).not.toHaveBeenCalled();
  });

  it('submits the first warrant once it is confirmed', async () => {
    const { client } = await renderSentences([buildSentence('Harbor')], unsent);

    await pressButton('Send warrant · 1 song');
    await pressButton('Send warrant');

    expect(client.sentences.submitWarrant).toHaveBeenCalledTimes(1);
  });

  it('submits a later warrant at once', async () => {
    const sentences = [
      buildSentence('Harbor'),
      buildSentence('Gull', { sentInWarrantAt: SENT_AT }),
    ];
    const { client } = await renderSentences(sentences, unsent);

    await pressButton('Send warrant · 1 song');

    expect(client.sentences.submitWarrant).toHaveBeenCalledTimes(1);
  });

  it('disables the button when every row is sent', async () => {
    await renderSentences([buildSentence('Harbor', { sentInWarrantAt: SENT_AT })]);

    expect(screen.getByRole('button', { name: 'Send warrant' })).toBeDisabled();
  });

  it('requests the unlock for a locked account', async () => {
    await renderSentences([buildSentence('Harbor')], unsent, { account: { isUnlocked: false } });

    await pressButton('Send warrant · 1 song');

    expect(useUnlockStore.getState().request.feature).toBe('warrant');
  });

  it('leads to pairing when a sent warrant has no Mac', async () => {
    const sentence = buildSentence('Harbor', { sentInWarrantAt: SENT_AT });
    const { navigation } = await renderSentences([sentence]);

    await pressButton('Pair a Mac');

    expect(navigation.getCurrentRoute().name).toBe('Pairing');
  });
});

describe('refused changes', () => {
  const claimed = { failedChanges: [buildFailure('revokeSentence', 'sentence_claimed')] };

  it('says once that the Mac was first', async () => {
    await renderSentences([buildSentence('Harbor')], claimed);

    expect(screen.getByText(/your Mac is already deleting this song/)).toBeOnTheScreen();
  });

  it('retries a change', async () => {
    const { client } = await renderSentences([buildSentence('Harbor')], claimed);

    await pressButton('Try again');

    expect(client.sentences.retryChange).toHaveBeenCalledWith('change-1');
  });

  it('dismisses a change', async () => {
    const { client } = await renderSentences([buildSentence('Harbor')], claimed);

    await pressButton('Dismiss');

    expect(client.sentences.dismissChange).toHaveBeenCalledWith('change-1');
  });

  it('names a song that was struck first, and offers no retry', async () => {
    await renderSentences([buildSentence('Harbor', { state: 'struck' })], {
      failedChanges: [buildFailure('revokeSentence', 'sentence_struck')],
    });

    expect(await screen.findByText('Harbor')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  it('names the song of a refused pardon', async () => {
    const failedChanges = [buildFailure('createPardon', 'unlock_required')];
    const client = createFakeClient({ sentences: { failedChanges } });
    client.library.getSongs.mockResolvedValue([buildLibrarySong({ title: 'Harbor' })]);

    await renderScreen(<SentenceListScreen />, { client });

    expect(screen.getByText('The pardon didn’t go through')).toBeOnTheScreen();
    expect(await screen.findByText('Harbor')).toBeOnTheScreen();
  });

  it('shows a refused warrant once for all its rows', async () => {
    await renderSentences([buildSentence('Harbor'), buildSentence('Gull')], {
      failedChanges: [buildFailure('submitWarrant', 'limit_exceeded', ['i.Harbor', 'i.Gull'])],
    });

    expect(screen.getAllByText('The warrant wasn’t sent')).toHaveLength(1);
  });
});

it('names the playlist from which a song must be removed by hand', async () => {
  const client = createFakeClient({
    sentences: {
      sentences: [buildSentence('Harbor', { state: 'spared', isPlaylistUpdated: false })],
    },
    playlists: { writeStatuses: new Map([['i.Harbor', 'manualRemoval']]) },
  });
  client.library.getSongs.mockResolvedValue([buildLibrarySong({ libraryId: 'i.Harbor' })]);
  await renderScreen(<SentenceListScreen />, { client });

  await pressButton('Fix it');

  expect(await screen.findByText('In “Regnal: Banished”')).toBeOnTheScreen();
});
