:root {
  color-scheme: dark;
  --background: #050505;
  --card: #111;
  --overlay: #1d1d1d;
  --divider: #262626;
  --foreground: #ededed;
  --muted: #a0a0a0;
  --accent: #e3be6a;
  --danger: #ff6b5e;
}
* {
  box-sizing: border-box;
}
body {
  max-width: 1280px;
  margin: 0 auto;
  padding: 32px 24px;
  background: var(--background);
  color: var(--foreground);
  font:
    15px/1.4 system-ui,
    sans-serif;
}
header {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  justify-content: space-between;
  align-items: end;
  margin-bottom: 24px;
}
h1 {
  margin: 0 0 4px;
  font-size: 30px;
  letter-spacing: -0.5px;
}
h2 {
  margin: 24px 0 12px;
  color: var(--muted);
  font-size: 12px;
  letter-spacing: 1.6px;
  text-transform: uppercase;
}
h2:first-child {
  margin-top: 0;
}
p,
ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
a {
  color: var(--accent);
}
nav {
  display: flex;
  gap: 16px;
}
main {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 360px;
  gap: 16px;
  align-items: start;
}
aside {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
label {
  display: flex;
  gap: 12px;
  justify-content: space-between;
  align-items: center;
  min-height: 46px;
}
input,
select,
button {
  height: 36px;
  padding: 0 12px;
  border: 1px solid var(--divider);
  border-radius: 10px;
  background: var(--overlay);
  color: inherit;
  font: inherit;
}
input[type='number'] {
  width: 128px;
}
input[type='search'] {
  flex: 1;
  min-width: 160px;
}
input[type='checkbox'] {
  width: 20px;
  accent-color: var(--accent);
}
button {
  padding: 0 14px;
  border-radius: 18px;
  font-size: 13px;
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}
button:hover:enabled {
  border-color: var(--muted);
}
button:disabled {
  opacity: 0.4;
  cursor: default;
}
button.primary,
button[aria-pressed='true'] {
  background: var(--foreground);
  color: var(--background);
}
.danger {
  color: var(--danger);
}
.muted {
  color: var(--muted);
  font-size: 13px;
}
.card {
  padding: 20px;
  border: 1px solid var(--divider);
  border-radius: 16px;
  background: var(--card);
}
.toolbar,
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.toolbar {
  margin: 8px 0;
}
.song {
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 10px 0;
  border-bottom: 1px solid var(--divider);
}
.song img {
  flex: none;
  border-radius: 8px;
  background: var(--overlay);
}
.details {
  display: grid;
  flex: 1;
  min-width: 0;
}
.details > *,
.playlist li {
  overflow: hidden;
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.duration {
  font-variant-numeric: tabular-nums;
}
.badge {
  font-size: 13px;
  font-weight: 600;
}
.badge:not(.danger) {
  color: var(--accent);
}
.playlist + .playlist {
  margin-top: 16px;
}
.playlist > div {
  display: flex;
  justify-content: space-between;
  align-items: center;
}
.playlist ul {
  max-height: 180px;
  overflow-y: auto;
}
#songs-note {
  margin-top: 12px;
}
#faults {
  color: var(--danger);
  font-size: 13px;
}
#error {
  margin-bottom: 16px;
  padding: 12px 16px;
  border: 1px solid var(--danger);
  border-radius: 12px;
  color: var(--danger);
}
@media (max-width: 900px) {
  body {
    padding: 20px 12px;
  }
  main {
    grid-template-columns: minmax(0, 1fr);
  }
  .song {
    flex-wrap: wrap;
  }
  .actions {
    width: 100%;
  }
  #songs {
    max-height: 60vh;
    overflow-y: auto;
  }
}
