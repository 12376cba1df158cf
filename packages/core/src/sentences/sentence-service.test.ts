import { buildSentence, createTestPhone } from '@regnal/dev/test-client';

/** Banishes the current song, and lets the server's row arrive. */
async function banishCurrentSong(phone) {
  const song = phone.currentSong;
  await phone.setOnline(false);
  await phone.client.sentences.createSentence(song);
  const sentence = buildSentence({ id: phone.sentenceState.sentences[0].id, ...song });
  phone.server.queueState({ sentences: [sentence] });
  await phone.setOnline(true);
  return sentence;
}

function listDecisionRoutes({ server }) {
  return server.requests
    .map(({ route }) => route)
    .filter((route) => /^(POST \/(sentences|warrants)|\w+ \/pardons)/.test(route));
}

describe('createSentence', () => {
  test('counts as a skip of the current song', async () => {
    const phone = await createTestPhone();
    await phone.skipSongs(12);

    await phone.client.sentences.createSentence(phone.currentSong);

    expect(phone.counter).toBe('13/50');
    expect(phone.playbackState.libraryId).toBe(phone.baseOrder[13]);
  });

  test('of a song that has just ended leaves the next one playing', async () => {
    const phone = await createTestPhone();
    await phone.client.playback.play();
    const song = phone.currentSong;
    phone.music.player.finishCurrentItem();

    await phone.client.sentences.createSentence(song);

    expect(phone.playbackState).toMatchObject({ libraryId: phone.baseOrder[1], status: 'playing' });
  });

  test('twice makes one row', async () => {
    const phone = await createTestPhone();
    const song = phone.currentSong;
    await phone.setOnline(false);

    await Promise.all([1, 2].map(() => phone.client.sentences.createSentence(song)));

    expect(phone.sentenceState.sentences).toHaveLength(1);
  });

  test('dislikes the song', async () => {
    const phone = await createTestPhone();

    const { libraryId } = await banishCurrentSong(phone);

    expect(phone.library.getRatings()).toEqual({ [libraryId]: -1 });
  });

  test('is followed by a check for duplicates', async () => {
    const phone = await createTestPhone();
    phone.server.isReachable = false;

    await phone.client.sentences.createSentence(phone.currentSong);
    await phone.settle(1_000);

    expect(phone.sentenceState.sentences).toMatchObject([{ hasDuplicate: false }]);
  });

  test('removes a pardon', async () => {
    const phone = await createTestPhone();
    await phone.setOnline(false);
    await phone.client.sentences.createPardon(phone.currentSong);

    await phone.client.sentences.createSentence(phone.currentSong);

    expect(phone.sentenceState.pardons.size).toBe(0);
  });

  test('keeps the song out of the next reign', async () => {
    const phone = await createTestPhone(5);
    const { libraryId } = await banishCurrentSong(phone);
    await phone.skipSongs(4);

    await phone.client.reign.beginNextReign();

    expect(phone.counter).toBe('0/4');
    expect(await phone.skipSongs(4)).not.toContain(libraryId);
  });

  test('needs the unlock', async () => {
    const phone = await createTestPhone();
    await phone.receiveState({ account: { ...phone.server.account, isUnlocked: false } });

    await expect(phone.client.sentences.createSentence(phone.currentSong)).rejects.toMatchObject({
      code: 'unlock_required',
    });
  });
});

describe('revokeSentence', () => {
  async function revokeSentence(phone, sentence) {
    await phone.setOnline(false);
    await phone.client.sentences.revokeSentence(sentence.id);
    const spared = { ...sentence, state: 'spared', revokedInReignNumber: 1 };
    phone.server.queueState({ sentences: [spared] });
    await phone.setOnline(true);
  }

  test('returns the song to the current reign', async () => {
    const phone = await createTestPhone(5);
    const sentence = await banishCurrentSong(phone);

    await revokeSentence(phone, sentence);

    expect(phone.counter).toBe('1/6');
    expect(await phone.skipSongs(5)).toContain(sentence.libraryId);
  });

  test('leaves out a song that was withdrawn after the reign of its sentence', async () => {
    const phone = await createTestPhone(10);
    const sentence = await banishCurrentSong(phone);
    await phone.skipSongs(9);
    await phone.client.reign.beginNextReign();
    phone.library.withdrawSong(sentence.libraryId);
    await phone.clock.advanceUntilSettled(phone.client.library.scanLibrary());

    await phone.receiveState({
      sentences: [{ ...sentence, state: 'spared', revokedInReignNumber: 2 }],
    });

    expect(phone.counter).toBe('0/9');
  });

  test('clears the dislike', async () => {
    const phone = await createTestPhone();

    await revokeSentence(phone, await banishCurrentSong(phone));

    expect(phone.library.getRatings()).toEqual({});
  });

  test('offline leaves the row awaiting, and out of warrants', async () => {
    const phone = await createTestPhone();
    const sentence = await banishCurrentSong(phone);
    await phone.setOnline(false);

    await phone.client.sentences.revokeSentence(sentence.id);

    expect(phone.sentenceState).toMatchObject({
      sentences: [{ state: 'awaiting', isRevocationPending: true }],
      unsentSentenceIds: [],
    });
  });

  test('takes the row out of a warrant that is still queued', async () => {
    const phone = await createTestPhone();
    const sentence = await banishCurrentSong(phone);
    await phone.setOnline(false);
    await phone.client.sentences.submitWarrant();
    await phone.client.sentences.revokeSentence(sentence.id);

    await phone.setOnline(true);

    expect(phone.server.listRequests('POST /warrants')).toEqual([]);
  });

  test('reports that the Mac was first', async () => {
    const phone = await createTestPhone();
    const { id } = await banishCurrentSong(phone);
    phone.server.refuseRoute(`POST /sentences/${id}/revocation`, 409, 'sentence_claimed');

    await phone.client.sentences.revokeSentence(id);
    await phone.settle();

    expect(phone.sentenceState.failedChanges).toMatchObject([{ errorCode: 'sentence_claimed' }]);
  });
});

test('submitWarrant lists the most recent sentence first', async () => {
  const phone = await createTestPhone();
  const buildRow = (id, stateChangedAt) =>
    buildSentence({ id, libraryId: phone.baseOrder[id], stateChangedAt });
  await phone.receiveState({
    sentences: [buildRow('1', '2027-01-01'), buildRow('2', '2027-01-02')],
  });

  await phone.client.sentences.submitWarrant();
  await phone.settle();

  expect(phone.server.listRequests('POST /warrants')[0].body.sentenceIds).toEqual(['2', '1']);
});

describe('the outbox', () => {
  async function decideOffline(phone) {
    await phone.setOnline(false);
    await phone.client.sentences.createSentence(phone.currentSong);
    await phone.settle();
    await phone.client.sentences.createPardon(phone.currentSong);
    await phone.client.sentences.submitWarrant();
    return ['POST /sentences', `PUT /pardons/${phone.currentSong.libraryId}`, 'POST /warrants'];
  }

  test('sends each offline decision once and in order after a force-quit', async () => {
    const phone = await createTestPhone();
    const expectedRoutes = await decideOffline(phone);
    await phone.relaunch();

    await phone.setOnline(true);

    expect(listDecisionRoutes(phone)).toEqual(expectedRoutes);
  });

  test('is not blocked by a refusal', async () => {
    const phone = await createTestPhone();
    const expectedRoutes = await decideOffline(phone);
    phone.server.refuseRoute('POST /sentences', 422, 'invalid_request');

    await phone.setOnline(true);

    expect(listDecisionRoutes(phone)).toEqual(expectedRoutes);
    expect(phone.sentenceState.failedChanges).toMatchObject([{ type: 'createSentence' }]);
  });

  test('sends a refused change again on retry', async () => {
    const phone = await createTestPhone();
    phone.server.refuseRoute('POST /sentences', 403, 'unlock_required');
    await phone.client.sentences.createSentence(phone.currentSong);
    await phone.settle();
    phone.server.clearRefusals();

    await phone.client.sentences.retryChange(phone.sentenceState.failedChanges[0].id);
    await phone.settle();

    expect(phone.server.listRequests('POST /sentences')).toHaveLength(2);
    expect(phone.sentenceState.failedChanges).toEqual([]);
  });

  test("uses the ID of another device's sentence for the same song", async () => {
    const phone = await createTestPhone();
    await decideOffline(phone);
    phone.server.setResponse('POST /sentences', buildSentence({ id: 'existing' }));

    await phone.setOnline(true);

    expect(phone.server.listRequests('POST /warrants')[0].body.sentenceIds).toEqual(['existing']);
  });

  test('survives an expired session', async () => {
    const phone = await createTestPhone();
    const expectedRoutes = await decideOffline(phone);
    phone.server.refuseRoute('GET /state', 401, 'unauthorized');
    await phone.setOnline(true);
    phone.server.clearRefusals();

    await phone.signIn();

    expect(listDecisionRoutes(phone)).toEqual(expectedRoutes);
  });
});

describe('a rating', () => {
  test('is not sent before its decision is stored', async () => {
    const phone = await createTestPhone();
    phone.storage.onBeforeWrite = () => phone.storage.crash();

    void phone.client.sentences.createPardon(phone.currentSong);
    await phone.settle(2_000);

    expect(phone.library.getRatings()).toEqual({});
  });

  test('is pending while Apple Music fails, and is retried', async () => {
    const phone = await createTestPhone();
    const song = phone.currentSong;
    await phone.setOnline(false);
    await phone.client.sentences.createPardon(song);
    const pardons = [...phone.sentenceState.pardons.values()];
    phone.server.queueState({ pardons });
    phone.library.injectFault({ operation: 'setRating', effect: { type: 'status', status: 500 } });
    await phone.setOnline(true);
    expect(phone.sentenceState.pendingLibraryIds).toContain(song.libraryId);

    phone.library.clearFaults();
    await phone.settle(64_000);

    expect(phone.library.getRatings()).toEqual({ [song.libraryId]: 1 });
  });

  test("is written again when another device's decision prevails", async () => {
    const phone = await createTestPhone();
    const song = phone.currentSong;
    phone.server.isReachable = false;
    await phone.client.sentences.createPardon(song);
    await phone.settle();
    phone.server.isReachable = true;

    await phone.receiveState({ sentences: [buildSentence(song)] });

    expect(phone.library.getRatings()).toEqual({ [song.libraryId]: -1 });
  });

  test('follows the last of several rapid toggles', async () => {
    const phone = await createTestPhone();
    const { sentences } = phone.client;
    const song = phone.currentSong;

    await Promise.all([sentences.createPardon(song), sentences.deletePardon(song.libraryId)]);
    await phone.settle(2_000);

    expect(phone.library.getRatings()).toEqual({});
  });
});
