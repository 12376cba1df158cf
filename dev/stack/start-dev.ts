// The entry point of `npm run dev`.
import { networkInterfaces } from 'node:os';

import qrcode from 'qrcode-terminal';

import { getPort, getStackUrls } from '../addresses';
import { createExpoProxy, startAppServers } from './app-servers';
import { startBackend } from './backend';
import { buildExpoProcess } from './expo-process';
import { ALL_INTERFACES, readSettings, type StackSettings } from './settings';
import { runSupervised } from './supervisor';
import { waitUntilResponding } from './wait-until-responding';

/** Returns the address at which a phone reaches this computer, or null if none can. */
function findLanAddress({ host }: StackSettings): string | null {
  if (host !== ALL_INTERFACES) return null;
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? null;
}

function printQrCode(url: string): void {
  if (process.stdout.isTTY) qrcode.generate(url, { small: true });
}

function printAddresses({ basePort }: StackSettings, expoGoUrl: string | null): void {
  const { phoneUrl, webUrl, apiUrl, musicUrl } = getStackUrls('localhost', basePort);
  console.log(`
Regnal is running. Press Ctrl-C to stop it.

  Development panel   ${phoneUrl}/dev/   (start here: the phone, its controls and test logins)
  Phone preview       ${phoneUrl}
  Web client          ${webUrl}
  Mac companion       ${webUrl}/companion
  Music control page  ${musicUrl}
  API                 ${apiUrl}
  SMTP receiver       localhost:${getPort(basePort, 'smtp')}
  Expo Go on a phone  ${expoGoUrl ?? 'unavailable without a network address'}

Sign in as unlocked@example.com or free@example.com. Each sign-in link is printed here.
`);
  if (expoGoUrl) printQrCode(expoGoUrl);
}

runSupervised(async (supervisor) => {
  const settings = readSettings(process.env);
  const { phoneUrl } = getStackUrls('localhost', settings.basePort);
  const expoPort = getPort(settings.basePort, 'expo');
  const expoUrl = `http://localhost:${expoPort}`;
  const lanAddress = findLanAddress(settings);
  const expoGoUrl = lanAddress && `exp://${lanAddress}:${expoPort}`;

  await startBackend(supervisor, settings, (line) => {
    console.log(`[api] ${line}`);
    const signInPath = new RegExp(`${phoneUrl}(/sign-in#\\S+)`).exec(line)?.[1];
    if (expoGoUrl && signInPath) {
      const expoGoLink = `${expoGoUrl}/--${signInPath}`;
      console.log(`[api] The same link for Expo Go: ${expoGoLink}`);
      printQrCode(expoGoLink);
    }
  });
  const expoArgs = ['start', '--go', '--port', String(expoPort)];
  if (settings.host !== ALL_INTERFACES) expoArgs.push('--localhost');
  supervisor.startService(buildExpoProcess(expoArgs, settings.basePort));
  await waitUntilResponding(`${expoUrl}/status`);
  await startAppServers(settings, createExpoProxy(expoUrl));
  printAddresses(settings, expoGoUrl);
});
