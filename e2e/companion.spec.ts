import AxeBuilder from '@axe-core/playwright';

import { CompanionDriver, createPairingCode } from './companion-driver';
import { FAILED_REQUEST, test } from './companion-fixtures';
import { expect } from './support/fixtures';
import { devApi } from './support/test-account';

async function readPairingCode(phone) {
  await phone.openTab('Settings');
  await phone.getButton(/^Pair a Mac/).click();
  const cells = phone.page.getByRole('img', { name: /^Pairing code:/ });
  return (await cells.getAttribute('aria-label')).split(':')[1].replaceAll(' ', '');
}

async function submitWarrant(phone, account, sentenceCount) {
  await phone.openSentenceList();
  await phone.submitFirstWarrant();
  await expect
    .poll(async () => (await account.readState()).warrants[0]?.sentenceIds)
    .toHaveLength(sentenceCount);
}

/** Banishes the current song, sends it in a warrant, and returns its sentence. */
async function submitCurrentSong(phone, account) {
  await phone.requestSentence();
  await phone.getButton('Banish', phone.dialog).click();
  await submitWarrant(phone, account, 1);
  return (await account.readState()).sentences[0];
}

async function listAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

async function listSentenceStates(account) {
  return (await account.readState()).sentences.map((sentence) => sentence.state);
}

test('check 9: pairing and carrying out strikes all three rows on the phone', async ({
  phone,
  mac,
  account,
  library,
}) => {
  const songs = await phone.createSentences(3);
  await submitWarrant(phone, account, 3);

  await mac.submitCode((await readPairingCode(phone)).toLowerCase());
  await expect(phone.page.getByText('Development Mac is paired')).toBeVisible();
  await mac.executeWarrant();

  await expect(mac.heading).toHaveText('3 songs deleted');
  await phone.getButton('Back').click();
  await phone.openSentenceList('Struck');
  for (const { title, artist } of songs) {
    await expect(
      phone.page.getByRole('button', { name: `${title}, ${artist}, Struck` }),
    ).toBeVisible();
  }
  expect(await library.getSongs(songs.map((song) => song.libraryId))).toEqual([]);
  expect(await library.getSongCount()).toBe(47);
  expect((await account.readState()).warrants).toMatchObject([{ status: 'served' }]);
});

test('check 10: a code older than 10 minutes is rejected', async ({
  phone,
  mac,
  account,
  consoleMonitor,
}) => {
  consoleMonitor.allowMessage(FAILED_REQUEST);
  const code = await readPairingCode(phone);
  await devApi.ageUser(account.email, 601);

  await mac.submitCode(code);

  await expect(mac.page.getByRole('alert')).toContainText('Code expired.');
  expect((await account.readState()).devices).toEqual([]);
});

test('a pasted code pairs, whatever its case and separators', async ({ mac, account }) => {
  const code = await createPairingCode(account);
  await mac.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await mac.codeCells.first().click();
  const text = ` ${code.slice(0, 2)}-${code.slice(2)} `.toLowerCase();
  await mac.page.evaluate((value) => navigator.clipboard.writeText(value), text);

  await mac.page.keyboard.press('ControlOrMeta+V');
  await mac.page.keyboard.press('Enter');

  await expect(mac.heading).toHaveText('Nothing to carry out');
});

test.describe('with only the keyboard', () => {
  test.beforeEach(({ mac }) => expect(mac.codeCells.first()).toBeFocused());

  test('pairing moves the focus to the next screen', async ({ mac, account }) => {
    await mac.page.keyboard.type(await createPairingCode(account));

    await mac.page.keyboard.press('Enter');

    await expect(mac.page.getByRole('main', { name: 'Nothing to carry out' })).toBeFocused();
  });

  test('a refused code returns the focus from Pair to the code', async ({
    mac,
    consoleMonitor,
  }) => {
    consoleMonitor.allowMessage(FAILED_REQUEST);
    await mac.page.keyboard.type('00000');
    await mac.page.keyboard.press('Tab');
    await expect(mac.getButton('Pair')).toBeFocused();

    await mac.page.keyboard.press('Enter');

    await expect(mac.codeCells.last()).toBeFocused();
    await expect(mac.codeCells.last()).toHaveAccessibleDescription(/That code isn’t right/);
  });
});

test('the pairing screen has no accessibility violation', async ({ mac }) => {
  await expect(mac.heading).toBeVisible();

  expect(await listAccessibilityViolations(mac.page)).toEqual([]);
});

test('the queue has no accessibility violation', async ({ mac, openWarrant }) => {
  await openWarrant(3);

  expect(await listAccessibilityViolations(mac.page)).toEqual([]);
});

test('a song spared after the review survives', async ({
  phone,
  mac,
  account,
  library,
  consoleMonitor,
}) => {
  consoleMonitor.allowMessage(FAILED_REQUEST);
  const [sparedSong, struckSong] = await phone.createSentences(2);
  await submitWarrant(phone, account, 2);
  await mac.pair(account);
  await phone.revokeSentence(sparedSong);
  await expect.poll(() => listSentenceStates(account)).toContain('spared');

  await mac.executeWarrant();

  await expect(mac.getRow(sparedSong.title)).toContainText('No longer awaiting');
  expect(await library.getSongs([sparedSong.libraryId, struckSong.libraryId])).toEqual([
    sparedSong,
  ]);
});

test.describe('with a live and a studio track of one title', () => {
  const song = { title: 'Undertow', artist: 'The Lanterns' };
  test.use({
    libraryOptions: {
      songs: [
        { ...song, album: 'Low Tide', durationMs: 215_000 },
        { ...song, album: 'Live in the Harbor', durationMs: 262_000 },
      ],
    },
  });

  test('banishing one leaves the other', async ({ phone, mac, account, library }) => {
    const sentence = await submitCurrentSong(phone, account);
    await mac.pair(account);

    await mac.executeWarrant();

    expect(await library.getSongs([sentence.libraryId])).toEqual([]);
    expect(await library.getSongCount()).toBe(1);
  });
});

test.describe('with two identical tracks', () => {
  const song = { title: 'Echo', artist: 'The Lanterns', album: 'Low Tide', durationMs: 180_000 };
  test.use({ libraryOptions: { songs: [song, { ...song, cloudStatus: 'uploaded' }] } });

  test('only the picked one is deleted', async ({ mac, openWarrant, library }) => {
    await openWarrant(1);

    await mac.getButton('Echo: 2 songs match · Choose').click();
    await mac.page.getByRole('radio', { name: /Uploaded/ }).click();
    await mac.getButton('Choose').click();
    await mac.executeWarrant();

    expect(await library.listTracks()).toMatchObject([{ cloudStatus: 'subscription' }]);
  });

  test.describe('in a German locale', () => {
    test.use({ locale: 'de-DE' });

    test('the picker shows German dates', async ({ mac, openWarrant }) => {
      await openWarrant(1);

      await mac.getButton('Echo: 2 songs match · Choose').click();

      await expect(mac.dialog).toContainText(/Banished \d\d\.\d\d\.\d{4}/);
    });
  });

  test('the other one survives when the banished one was deleted by hand', async ({
    phone,
    mac,
    account,
    library,
  }) => {
    const sentence = await submitCurrentSong(phone, account);
    await phone.setAirplaneMode(true);
    await library.deleteSong(sentence.libraryId);

    await mac.pair(account);

    await expect(mac.getRow('Echo')).toContainText('Possible match');
    await expect(mac.getButton('Carry out')).toBeDisabled();
  });
});

test.describe('with a warrant of 300', () => {
  test.use({ libraryOptions: { songCount: 320 } });

  test('the confirmation says 300, and cancelling deletes none', async ({
    mac,
    openWarrant,
    account,
    library,
  }) => {
    await openWarrant(300);

    await mac.getButton('Carry out').click();
    await expect(mac.dialog.getByRole('heading')).toHaveText('Delete 300 songs?');
    await mac.getButton('Cancel').click();

    await expect(mac.dialog).toBeHidden();
    expect(await library.getSongCount()).toBe(320);
    expect(await listSentenceStates(account)).toEqual(Array(300).fill('awaiting'));
  });
});

test.describe('with unusual song details', () => {
  const titles = [
    '<i>{{count}}</i> $t(done)',
    'a "b" \\ c\'s',
    'ליל קיץ (Live)',
    '🎷🌙',
    '-x',
    'Wide'.repeat(60),
  ];
  test.use({ libraryOptions: { songs: titles.map((title) => ({ title, durationMs: 90_000 })) } });

  test('every title is shown unchanged, inside the window, and deleted', async ({
    mac,
    openWarrant,
    library,
  }) => {
    await openWarrant();
    await library.addSong({ title: 'Kept', durationMs: 90_000 });

    await mac.executeWarrant();

    for (const title of titles) {
      await expect(mac.getRow(title)).toContainText(title);
      await expect(mac.getRow(title)).toContainText('Unknown artist');
      await expect(mac.getRow(title).getByText('Deleted')).toBeInViewport({ ratio: 1 });
    }
    expect(await library.listTracks()).toMatchObject([{ title: 'Kept' }]);
  });
});

test('two Macs at once delete each song once', async ({
  mac,
  openWarrant,
  openCompanion,
  account,
  library,
  consoleMonitor,
}) => {
  consoleMonitor.allowMessage(FAILED_REQUEST);
  await openWarrant(20);
  const secondMac = new CompanionDriver(await openCompanion());
  await secondMac.pair(account);
  const macs = [mac, secondMac];

  await Promise.all(macs.map((driver) => driver.executeWarrant()));

  const headings = await Promise.all(macs.map((driver) => driver.heading.textContent()));
  const [firstCount, secondCount] = headings.map((heading) => parseInt(heading) || 0);
  expect(firstCount + secondCount).toBe(20);
  expect(await library.getSongCount()).toBe(30);
  expect(await listSentenceStates(account)).toEqual(Array(20).fill('struck'));
});

test('a deletion is reported after a crash before its report', async ({
  mac,
  openWarrant,
  account,
}) => {
  await openWarrant(1);
  await mac.interceptRequest('**/results', () => mac.startExecution());
  expect(await listSentenceStates(account)).toEqual(['awaiting']);

  await mac.page.reload();

  await expect(mac.page.getByText(/was deleted just before an interruption/)).toBeVisible();
  expect(await listSentenceStates(account)).toEqual(['struck']);
});

test('a deletion that Music reverts can be sent again', async ({
  mac,
  openWarrant,
  account,
  library,
}) => {
  await openWarrant(1);
  await library.updateSettings({ musicAppFault: 'reverted' });

  await mac.executeWarrant();

  await expect(mac.heading).toHaveText('No songs deleted');
  expect((await account.readState()).sentences).toMatchObject([
    { state: 'awaiting', sentInWarrantAt: null, claimedAt: null },
  ]);
});

test('a Mac that the phone has unpaired deletes nothing', async ({
  mac,
  openWarrant,
  account,
  library,
  consoleMonitor,
}) => {
  consoleMonitor.allowMessage(FAILED_REQUEST);
  await openWarrant(1);
  const [device] = (await account.readState()).devices;
  await account.sendRequest('DELETE', `/devices/${device.id}`);

  await mac.startExecution();

  await expect(mac.page.getByText(/This Mac was unpaired/)).toBeVisible();
  expect(await library.getSongCount()).toBe(50);
});
