<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Mock Apple Music</title>
    <link rel="icon" href="/artwork/7/64x64.svg" />
    <link rel="stylesheet" href="/page.css" />
    <script type="module" src="/page.js"></script>
  </head>
  <body>
    <header>
      <div>
        <h1>Mock Apple Music</h1>
        <p id="summary" class="muted">Loading…</p>
      </div>
      <nav id="links" aria-label="Other development pages"></nav>
    </header>
    <p id="error" role="alert" hidden></p>

    <main>
      <section class="card" aria-labelledby="songs-heading">
        <h2 id="songs-heading">Songs</h2>
        <div class="toolbar">
          <input
            id="search"
            type="search"
            placeholder="Search title, artist or album"
            aria-label="Search songs"
          />
          <select id="filter" aria-label="Show">
            <option value="all">All songs</option>
            <option value="1">Loved</option>
            <option value="-1">Disliked</option>
          </select>
          <button id="add-song" class="primary">Add a song</button>
        </div>
        <ul id="songs"></ul>
        <p id="songs-note" class="muted"></p>
      </section>

      <aside>
        <section class="card">
          <h2>Playlists</h2>
          <div id="playlists"></div>
        </section>

        <form id="settings" class="card">
          <h2>Account</h2>
          <label
            >Access
            <select name="authorization">
              <option value="authorized">Allowed</option>
              <option value="notDetermined">Not asked yet</option>
              <option value="denied">Denied</option>
              <option value="restricted">Restricted</option>
            </select>
          </label>
          <label>Subscription <input name="canPlay" type="checkbox" role="switch" /></label>
          <label
            >Sync Library <input name="isSyncLibraryEnabled" type="checkbox" role="switch"
          /></label>

          <h2>Conditions</h2>
          <label>Latency (ms) <input name="latencyMs" type="number" min="0" required /></label>
          <label
            >Requests per second
            <input name="requestsPerSecond" type="number" min="1" placeholder="No limit"
          /></label>
          <label
            >New playlists hidden (ms)
            <input name="playlistVisibilityDelayMs" type="number" min="0" required
          /></label>
          <label
            >Player
            <select name="playerFault">
              <option value="none">Works</option>
              <option value="failed">Every play fails</option>
              <option value="hang">Never gets ready</option>
            </select>
          </label>
          <label
            >Music on the Mac
            <select name="musicAppFault">
              <option value="none">Works</option>
              <option value="automationDenied">Automation denied</option>
              <option value="unavailable">Unavailable</option>
              <option value="reverted">Reverts deletions</option>
              <option value="unsynchronized">Not synced</option>
            </select>
          </label>
        </form>

        <form id="fault" class="card">
          <h2>Failures</h2>
          <label
            >Request
            <select name="operation">
              <option value="">Any</option>
              <option value="listSongs">Library page</option>
              <option value="getChangeMarker">Change marker</option>
              <option value="lookupSongs">Lookup by ID</option>
              <option value="setRating">Rating</option>
              <option value="createPlaylist">Create playlist</option>
              <option value="addPlaylistSongs">Add to playlist</option>
              <option value="replacePlaylistEntries">Remove from playlist</option>
            </select>
          </label>
          <label
            >Result
            <select name="effect">
              <option value="500">500</option>
              <option value="404">404</option>
              <option value="429">429</option>
              <option value="disconnect">No connection</option>
              <option value="lostResponse">Lost response</option>
              <option value="emptyResponse">No songs</option>
            </select>
          </label>
          <label
            >Times <input name="count" type="number" min="1" placeholder="Until cleared"
          /></label>
          <ul id="faults"></ul>
          <div class="toolbar">
            <button class="primary">Inject</button>
            <button id="clear-faults" type="button">Clear all</button>
          </div>
        </form>

        <form id="reset" class="card">
          <h2>New library</h2>
          <label
            >Songs <input name="songCount" type="number" min="0" max="300000" value="50" required
          /></label>
          <label>Seed <input name="seed" type="number" min="0" value="1" required /></label>
          <div class="toolbar"><button class="danger">Replace the library</button></div>
        </form>
      </aside>
    </main>

    <template id="song-row">
      <li class="song">
        <img alt="" width="48" height="48" />
        <div class="details">
          <strong dir="auto"></strong><span class="muted" dir="auto"></span>
        </div>
        <span class="badge"></span>
        <span class="duration muted"></span>
        <div class="actions"></div>
      </li>
    </template>
  </body>
</html>
