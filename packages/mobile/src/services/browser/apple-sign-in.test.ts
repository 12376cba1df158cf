import { createHash } from 'node:crypto';

import { createAppleSignIn } from './apple-sign-in';

const OPTIONS = { servicesId: 'app.regnal.web', returnUrl: 'https://regnal.test/', logError() {} };

let configuration;
let signIn;

beforeEach(() => {
  signIn = jest.fn(async () => ({
    authorization: { code: 'code', id_token: 'token', state: configuration.state },
  }));
  globalThis.AppleID = { auth: { init: (value) => (configuration = value), signIn } };
  globalThis.document = {
    createElement: () => new EventTarget(),
    head: { append: (script) => script.dispatchEvent(new Event('load')) },
  };
});

const requestCredential = () => createAppleSignIn(OPTIONS).requestCredential();

it('gives Apple the SHA-256 digest of the nonce that it returns', async () => {
  const credential = await requestCredential();

  expect(credential).toMatchObject({ identityToken: 'token', authorizationCode: 'code' });
  expect(configuration.nonce).toBe(createHash('sha256').update(credential.nonce).digest('hex'));
});

it('uses a new nonce for each attempt', async () => {
  expect((await requestCredential()).nonce).not.toBe((await requestCredential()).nonce);
});

it('refuses a response to another request', async () => {
  signIn.mockResolvedValue({ authorization: { code: 'code', id_token: 'token', state: 'other' } });

  await expect(requestCredential()).rejects.toMatchObject({ code: 'apple_token_invalid' });
});

it('resolves to null when the listener closes the popup', async () => {
  signIn.mockRejectedValue({ error: 'popup_closed_by_user' });

  expect(await requestCredential()).toBeNull();
});

it('rejects with popup_blocked when the browser blocks the popup', async () => {
  signIn.mockRejectedValue({ error: 'popup_blocked_by_browser' });

  await expect(requestCredential()).rejects.toMatchObject({ code: 'popup_blocked' });
});
