import { createTestPhone } from '@regnal/dev/test-client';

test('a 401 leads to the signed-out state', async () => {
  const phone = await createTestPhone();
  phone.server.refuseRoute('GET /state', 401, 'unauthorized');

  await phone.client.sync.syncNow();
  await phone.settle();

  expect(phone.app.store.getState()).toEqual({ phase: 'signedOut', isExpired: true });
});

test('an unreadable session is not a sign-out', async () => {
  const phone = await createTestPhone();
  jest.spyOn(phone.sessionStore, 'readSession').mockRejectedValueOnce(new Error('Locked.'));
  await phone.relaunch();

  await phone.app.start();

  expect(phone.counter).toBe('0/50');
});

test('signing out works offline', async () => {
  const phone = await createTestPhone();
  phone.server.isReachable = false;

  await phone.app.signOut();

  expect(await phone.sessionStore.readSession()).toBeNull();
});

test("a second account sees none of the first one's data", async () => {
  const phone = await createTestPhone();
  phone.server.refuseRoute('POST /sentences', 503, 'service_unavailable');
  await phone.client.sentences.createSentence(phone.currentSong);
  await phone.app.signOut();
  phone.server.account = { ...phone.server.account, id: 'user-2' };
  phone.server.queueState({ reign: null });

  await phone.signIn();

  expect(phone.sentenceState.sentences).toEqual([]);
  expect(phone.counter).toBe('0/50');
});

test('deleting the account deletes its data on the device', async () => {
  const phone = await createTestPhone();

  await phone.app.deleteAccount();

  expect(phone.storage.users.size).toBe(0);
});

describe('an account deletion with no response', () => {
  const STATUS_ROUTE = 'GET /account/user-1/status';

  async function createPhoneWithUnansweredDeletion() {
    const phone = await createTestPhone();
    phone.server.isReachable = false;
    await phone.client.sentences.createSentence(phone.currentSong);
    await expect(phone.app.deleteAccount()).rejects.toMatchObject({ code: 'network_unavailable' });
    return phone;
  }

  function invalidateSession({ server }, accountStatus) {
    server.isReachable = true;
    server.refuseRoute('GET /state', 401, 'unauthorized');
    server.refuseRoute('DELETE /account', 401, 'unauthorized');
    server.setResponse(STATUS_ROUTE, accountStatus);
  }

  test('finishes at once if the server confirms it', async () => {
    const phone = await createTestPhone();
    phone.server.refuseRoute('DELETE /account', 504, 'service_unavailable');
    phone.server.setResponse(STATUS_ROUTE, { isDeleted: true });

    await phone.app.deleteAccount();

    expect(phone.storage.users.size).toBe(0);
  });

  test('finishes when the retry gets a 401', async () => {
    const phone = await createPhoneWithUnansweredDeletion();
    invalidateSession(phone, { isDeleted: true });

    await phone.app.deleteAccount();

    expect(phone.storage.users.size).toBe(0);
    expect(phone.app.store.getState()).toEqual({ phase: 'signedOut', isExpired: false });
  });

  test('finishes after a relaunch', async () => {
    const phone = await createPhoneWithUnansweredDeletion();
    invalidateSession(phone, { isDeleted: true });

    await phone.relaunch();

    expect([phone.storage.users.size, phone.sessionStore.value]).toEqual([0, null]);
  });

  test('finishes at sign-out', async () => {
    const phone = await createPhoneWithUnansweredDeletion();
    invalidateSession(phone, { isDeleted: true });

    await phone.app.signOut();

    expect(phone.storage.users.size).toBe(0);
  });

  test('finishes at a later sync if the status request fails', async () => {
    const phone = await createPhoneWithUnansweredDeletion();
    invalidateSession(phone, { isDeleted: true });
    phone.server.refuseRoute(STATUS_ROUTE, 503, 'service_unavailable');
    await phone.relaunch();
    phone.server.clearRefusals();
    invalidateSession(phone, { isDeleted: true });

    await phone.settle(5_000);

    expect(phone.storage.users.size).toBe(0);
  });

  test('keeps the unsent changes if the session only expired', async () => {
    const phone = await createPhoneWithUnansweredDeletion();
    invalidateSession(phone, { isDeleted: false });

    await phone.relaunch();

    expect(phone.app.store.getState()).toEqual({ phase: 'signedOut', isExpired: true });
    expect(phone.storage.users.get('user-1').collections.get('outbox').size).toBeGreaterThan(0);
  });
});

test('an account deletion with an expired session fails, and keeps the data', async () => {
  const phone = await createTestPhone();
  phone.server.refuseRoute('DELETE /account', 401, 'unauthorized');
  phone.server.setResponse('GET /account/user-1/status', { isDeleted: false });

  await expect(phone.app.deleteAccount()).rejects.toMatchObject({ code: 'unauthorized' });
  await phone.settle();

  expect(phone.storage.users.size).toBe(1);
});

test('an account deletion that storage interrupts finishes at the next launch', async () => {
  const phone = await createTestPhone();
  jest.spyOn(phone.storage, 'deleteUserStorage').mockRejectedValueOnce(new Error('Busy.'));
  await expect(phone.app.deleteAccount()).rejects.toThrow('Busy.');
  phone.server.refuseRoute('GET /state', 401, 'unauthorized');
  phone.server.setResponse('GET /account/user-1/status', { isDeleted: true });

  await phone.relaunch();

  expect(phone.storage.users.size).toBe(0);
});

test('the counter and song are known before the order loads', async () => {
  const phone = await createTestPhone();
  await phone.skipSongs(12);
  await phone.app.stop();

  await phone.app.start();

  expect(phone.sentenceState.isLoaded).toBe(false);
  expect([phone.counter, phone.playbackState.libraryId]).toEqual(['12/50', phone.baseOrder[12]]);
});

describe('full storage', () => {
  async function fillStorage(phone) {
    phone.storage.onBeforeWrite = () => {
      throw new Error('The disk is full.');
    };
    await expect(phone.client.playback.skip()).rejects.toThrow();
    await phone.settle();
  }

  test('stops the client and says so', async () => {
    const phone = await createTestPhone();

    await fillStorage(phone);

    expect(phone.app.store.getState()).toEqual({
      phase: 'storageFailed',
      errorCode: 'storage_unavailable',
    });
  });

  test('continues from the last stored song once there is room', async () => {
    const phone = await createTestPhone();
    await phone.skipSongs(3);
    await fillStorage(phone);
    phone.storage.onBeforeWrite = null;

    await phone.app.start();

    expect([phone.counter, phone.playbackState.libraryId]).toEqual(['3/50', phone.baseOrder[3]]);
  });
});

describe('corrupt storage', () => {
  async function loseBaseOrder(phone) {
    phone.storage.users.get('user-1').chunks.clear();
    await phone.relaunch();
  }

  test('is reported, and no new shuffle begins', async () => {
    const phone = await createTestPhone();

    await loseBaseOrder(phone);

    expect(phone.app.store.getState()).toEqual({
      phase: 'storageFailed',
      errorCode: 'storage_corrupt',
    });
  });

  test("recovers the server's reign", async () => {
    const phone = await createTestPhone();
    const { baseOrder } = phone;
    await loseBaseOrder(phone);
    const consumedEntryIds = baseOrder.slice(0, 7);
    phone.server.queueState({ reign: { ...phone.server.getReign(), baseOrder, consumedEntryIds } });

    await phone.app.resetLocalData();
    await phone.settle();

    expect([phone.counter, phone.playbackState.libraryId]).toEqual(['7/50', baseOrder[7]]);
  });

  test('keeps the unsent decisions that are intact', async () => {
    const phone = await createTestPhone();
    await phone.setOnline(false);
    await phone.client.sentences.createSentence(phone.currentSong);
    await loseBaseOrder(phone);

    await phone.app.resetLocalData();
    await phone.settle();

    expect(phone.sentenceState.sentences).toHaveLength(1);
  });
});
