<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Regnal development panel</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="panel.css" />
    <script type="module" src="panel.js"></script>
  </head>
  <body>
    <iframe id="phone" src="/" title="Phone preview" allow="clipboard-write"></iframe>
    <main>
      <h1>Regnal development panel</h1>
      <nav>
        <a id="web-link" target="_blank">Web client</a>
        <a id="companion-link" target="_blank">Mac companion</a>
        <a id="music-link" target="_blank">Music control page</a>
      </nav>

      <form id="sign-in">
        <h2>Sign in</h2>
        <p>Requests a real sign-in email, and opens its link.</p>
        <label>
          Email
          <input name="email" type="email" list="logins" value="unlocked@example.com" required />
        </label>
        <datalist id="logins">
          <option value="unlocked@example.com"></option>
          <option value="free@example.com"></option>
        </datalist>
        <button value="phone">On the phone</button>
        <button value="web">In the web client</button>
      </form>

      <section>
        <h2>Phone</h2>
        <p>These controls also reach a phone that runs Expo Go.</p>
        <label><input name="isAirplaneModeOn" type="checkbox" /> Airplane mode</label>
        <label><input name="isLocked" type="checkbox" /> Locked</label>
        <button id="relaunch">Force-quit and relaunch the preview</button>
      </section>

      <section>
        <h2>Player</h2>
        <p>The player is silent. It keeps real time, and these move it ahead.</p>
        <button name="advancePlayback" value="30">Play 30 seconds</button>
        <button name="advancePlayback" value="3600">Play an hour</button>
        <button name="finishCurrentItem">Finish the song</button>
        <button name="pressRemotePrevious">Lock screen: Previous</button>
        <button name="pressRemoteNext">Lock screen: Next</button>
      </section>

      <section>
        <h2>App Store</h2>
        <label>
          The next purchase
          <select name="purchaseOutcome">
            <option value="success">succeeds</option>
            <option value="cancelled">is cancelled</option>
            <option value="pending">waits for approval</option>
            <option value="failed">fails</option>
          </select>
        </label>
        <button name="approvePendingPurchase">Approve the pending purchase</button>
        <button name="refundPurchase">Refund</button>
      </section>

      <p id="error" role="alert"></p>
    </main>
  </body>
</html>
