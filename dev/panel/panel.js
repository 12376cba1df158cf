const MAIL_POLL_INTERVAL_MS = 200;
const MAIL_TIMEOUT_MS = 10_000;

const { urls } = await (await fetch('settings')).json();
const phoneFrame = document.querySelector('#phone');
const errorText = document.querySelector('#error');

document.querySelector('#web-link').href = urls.webUrl;
document.querySelector('#companion-link').href = `${urls.webUrl}/companion`;
document.querySelector('#music-link').href = urls.musicUrl;
document.querySelector('#relaunch').onclick = () => phoneFrame.contentWindow.location.reload();

async function listMail(email) {
  return (await fetch(`${urls.apiUrl}/dev/mail?email=${encodeURIComponent(email)}`)).json();
}

async function requestSignInLink(email, clientType) {
  const [previousMail] = await listMail(email);
  const response = await fetch(`${urls.apiUrl}/auth/email`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, clientType }),
  });
  if (!response.ok) throw new Error((await response.json()).detail);

  const timeout = AbortSignal.timeout(MAIL_TIMEOUT_MS);
  while (!timeout.aborted) {
    const [mail] = await listMail(email);
    if (mail?.link !== previousMail?.link) return new URL(mail.link);
    await new Promise((resolve) => setTimeout(resolve, MAIL_POLL_INTERVAL_MS));
  }
  throw new Error(`No email reached ${email}.`);
}

document.querySelector('#sign-in').onsubmit = async (event) => {
  event.preventDefault();
  errorText.textContent = '';
  const clientType = event.submitter.value;
  try {
    const { pathname, hash } = await requestSignInLink(event.target.email.value, clientType);
    if (clientType === 'phone') phoneFrame.src = pathname + hash;
    else window.open(urls.webUrl + pathname + hash, 'web-client');
  } catch (error) {
    errorText.textContent = error.message;
  }
};

// A control's name is its command, and a field's name is also its key in the reported state.
const socket = new WebSocket(`ws://${location.host}/dev/commands`);
const fields = document.querySelectorAll('section input, section select');

function sendCommand(command, value) {
  socket.send(JSON.stringify({ command, value }));
}

function getValueProperty(field) {
  return field.type === 'checkbox' ? 'checked' : 'value';
}

for (const field of fields) {
  field.onchange = () => sendCommand(field.name, field[getValueProperty(field)]);
}
for (const button of document.querySelectorAll('section button[name]')) {
  button.onclick = () => sendCommand(button.name, button.value);
}

socket.onopen = () => sendCommand('reportState');
socket.onclose = () => (errorText.textContent = 'Disconnected. Run `npm run dev`, then reload.');
socket.onmessage = ({ data }) => {
  const { state, errorMessage } = JSON.parse(data);
  if (!state) return;
  for (const field of fields) field[getValueProperty(field)] = state[field.name];
  errorText.textContent = errorMessage;
};
