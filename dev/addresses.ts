export const DEFAULT_BASE_PORT = 4400;

const PORT_OFFSETS = { phone: 0, web: 1, api: 2, music: 3, smtp: 4, expo: 5 };

export type ServiceName = keyof typeof PORT_OFFSETS;
export const SERVICE_NAMES = Object.keys(PORT_OFFSETS) as ServiceName[];

/** Where the phone preview's server relays the development panel's commands. */
export const COMMAND_SOCKET_PATH = '/dev/commands';

/** The `localStorage` key with which a browser selects a mock library other than the default. */
export const MUSIC_USER_TOKEN_KEY = 'regnal.dev.musicUserToken';

export interface StackUrls {
  phoneUrl: string;
  webUrl: string;
  apiUrl: string;
  musicUrl: string;
}

/** The services of one stack listen on consecutive ports, from `basePort`. */
export function getPort(basePort: number, serviceName: ServiceName): number {
  return basePort + PORT_OFFSETS[serviceName];
}

export function getStackUrls(hostname: string, basePort: number): StackUrls {
  const getUrl = (name: ServiceName): string => `http://${hostname}:${getPort(basePort, name)}`;
  return {
    phoneUrl: getUrl('phone'),
    webUrl: getUrl('web'),
    apiUrl: getUrl('api'),
    musicUrl: getUrl('music'),
  };
}

export function getCommandSocketUrl({ phoneUrl }: StackUrls): string {
  return phoneUrl.replace(/^http/, 'ws') + COMMAND_SOCKET_PATH;
}
