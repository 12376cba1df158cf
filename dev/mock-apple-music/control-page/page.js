// Text from the library is only ever assigned to textContent.
const MAX_ROW_COUNT = 100;
const REFRESH_INTERVAL_MS = 2_000;
const RATING_LABELS = { 1: 'Loved', '-1': 'Disliked' };

const userToken = new URLSearchParams(location.search).get('token') ?? 'default';
const getElement = (id) => document.getElementById(id);
/** The data last drawn in each part of the page. An unchanged part is left alone and keeps focus. */
const drawnData = new Map();
let hasActionFailed = false;

async function callControl(name, ...parameters) {
  const response = await fetch(`/control/${encodeURIComponent(userToken)}/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(parameters),
  });
  const body = await response.json();
  if (!response.ok) throw new Error(body.message);
  return body.result;
}

function showError(error) {
  getElement('error').hidden = error === null;
  getElement('error').textContent = error?.message;
}

async function runAction(action) {
  try {
    await action();
    hasActionFailed = false;
  } catch (error) {
    hasActionFailed = true;
    showError(error);
  }
  await refreshPage();
}

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

function createButton(textContent, action, properties = {}) {
  return createElement('button', { textContent, onclick: () => runAction(action), ...properties });
}

function drawIfChanged(draw, ...data) {
  const json = JSON.stringify(data);
  if (drawnData.get(draw) !== json) draw(...data);
  drawnData.set(draw, json);
}

function formatDuration(durationMs) {
  const seconds = Math.round(durationMs / 1_000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function createSongRow(song, rating, downloadedIds) {
  const { libraryId, artist, album, artworkSeed, isPlayable } = song;
  const row = getElement('song-row').content.cloneNode(true);
  if (artworkSeed !== null) row.querySelector('img').src = `/artwork/${artworkSeed}/96x96.svg`;
  row.querySelector('strong').textContent = song.title;
  row.querySelector('.details span').textContent = [artist, album].filter(Boolean).join(' · ');
  row.querySelector('.duration').textContent = formatDuration(song.durationMs);
  row.querySelector('.badge').textContent = RATING_LABELS[rating];
  row.querySelector('.badge').classList.toggle('danger', rating === -1);

  const isDownloaded = downloadedIds.includes(libraryId);
  const downloadedLibraryIds = isDownloaded
    ? downloadedIds.filter((id) => id !== libraryId)
    : [...downloadedIds, libraryId];
  row.querySelector('.actions').append(
    createButton('Download', () => callControl('updateSettings', { downloadedLibraryIds }), {
      ariaPressed: String(isDownloaded),
    }),
    createButton(
      isPlayable ? 'Withdraw' : 'Withdrawn',
      () => callControl('withdrawSong', libraryId),
      { disabled: !isPlayable },
    ),
    createButton('Delete', () => callControl('deleteSong', libraryId), { className: 'danger' }),
  );
  return row;
}

function formatSongsNote(songCount) {
  if (songCount === 0) return 'No songs match.';
  if (songCount < MAX_ROW_COUNT) return '';
  return `Showing the first ${MAX_ROW_COUNT}. Search to find others.`;
}

function drawSongs(songs, ratings, downloadedIds) {
  const rows = songs.map((song) => createSongRow(song, ratings[song.libraryId], downloadedIds));
  getElement('songs').replaceChildren(...rows);
  getElement('songs-note').textContent = formatSongsNote(songs.length);
}

function createPlaylistBlock({ id, name, songs }) {
  const heading = createElement('strong', { textContent: `${name} (${songs.length})` });
  const deleteButton = createButton('Delete', () => callControl('deletePlaylist', id), {
    className: 'danger',
  });
  const rows = songs.map((song) =>
    createElement('li', { className: 'muted', textContent: song.title }),
  );
  return createElement(
    'div',
    { className: 'playlist' },
    createElement('div', {}, heading, deleteButton),
    createElement('ul', {}, ...rows),
  );
}

function drawPlaylists(playlists) {
  const textContent = 'None yet. Banish or pardon a song on the phone.';
  const emptyNote = createElement('p', { className: 'muted', textContent });
  const blocks = playlists.length > 0 ? playlists.map(createPlaylistBlock) : [emptyNote];
  getElement('playlists').replaceChildren(...blocks);
}

function drawSettings(settings) {
  for (const field of getElement('settings').elements) {
    if (field.type === 'checkbox') field.checked = settings[field.name];
    else field.value = settings[field.name] ?? '';
  }
}

function drawFaults(faults) {
  const rows = faults.map(({ operation = 'Any request', effect, count }) => {
    const duration = count ? `${count} left` : 'until cleared';
    return createElement('li', {
      textContent: `${operation}: ${effect.status ?? effect.type}, ${duration}`,
    });
  });
  getElement('faults').replaceChildren(...rows);
}

async function listVisibleSongs(ratings) {
  const query = getElement('search').value;
  const filter = getElement('filter').value;
  if (filter === 'all') return callControl('listSongs', { query, limit: MAX_ROW_COUNT });
  const libraryIds = Object.keys(ratings).filter((id) => ratings[id] === Number(filter));
  return callControl('listSongs', { query, libraryIds, limit: MAX_ROW_COUNT });
}

async function refreshPage() {
  try {
    const names = [
      'getSongCount',
      'getRequestCounts',
      'getSettings',
      'getRatings',
      'listPlaylists',
      'listFaults',
    ];
    const [songCount, requestCounts, settings, ratings, playlists, faults] = await Promise.all(
      names.map((name) => callControl(name)),
    );
    for (const playlist of playlists) {
      playlist.songs = await callControl('getSongs', playlist.libraryIds);
    }

    getElement('summary').textContent =
      `${songCount.toLocaleString()} songs · ${requestCounts.total.toLocaleString()} requests`;
    drawIfChanged(
      drawSongs,
      await listVisibleSongs(ratings),
      ratings,
      settings.downloadedLibraryIds,
    );
    drawIfChanged(drawPlaylists, playlists);
    drawIfChanged(drawSettings, settings);
    drawIfChanged(drawFaults, faults);
    if (!hasActionFailed) showError(null);
  } catch (error) {
    showError(error);
  }
}

function readField(field) {
  if (field.type === 'checkbox') return field.checked;
  if (field.type === 'number') return field.value === '' ? null : field.valueAsNumber;
  return field.value;
}

function setSubmitAction(formId, action) {
  getElement(formId).onsubmit = (event) => {
    event.preventDefault();
    runAction(() => action(event.target.elements));
  };
}

getElement('search').oninput = refreshPage;
getElement('filter').onchange = refreshPage;
getElement('clear-faults').onclick = () => runAction(() => callControl('clearFaults'));
getElement('add-song').onclick = () =>
  runAction(async () => {
    getElement('search').value = (await callControl('addSong')).title;
    getElement('filter').value = 'all';
  });
getElement('settings').onchange = ({ target }) =>
  runAction(() => callControl('updateSettings', { [target.name]: readField(target) }));

setSubmitAction('fault', ({ operation, effect, count }) => {
  const status = Number(effect.value);
  return callControl('injectFault', {
    operation: operation.value || undefined,
    count: readField(count) ?? undefined,
    effect: status ? { type: 'status', status } : { type: effect.value },
  });
});
setSubmitAction('reset', ({ songCount, seed }) =>
  callControl('resetLibrary', { songCount: readField(songCount), seed: readField(seed) }),
);

setInterval(refreshPage, REFRESH_INTERVAL_MS);
await refreshPage();
for (const { label, url } of await (await fetch('/links')).json()) {
  getElement('links').append(createElement('a', { textContent: label, href: url }));
}
