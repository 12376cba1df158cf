import {
  claimSentence,
  createApiClient,
  deleteDevice,
  type DeviceSession,
  listPendingWarrants,
  type PendingWarrant,
  redeemPairingCode,
  reportWarrantResults,
  type Sentence,
  type WarrantResult,
} from '../api';
import type { CompanionPorts } from './types';

/** The routes that the companion calls. Methods reject with an `AppError`. */
export interface WarrantApi {
  redeemPairingCode(code: string): Promise<DeviceSession>;
  deleteDevice(id: string): Promise<unknown>;
  listPendingWarrants(): Promise<PendingWarrant[]>;
  claimSentence(warrantId: string, sentenceId: string): Promise<Sentence>;
  reportResult(warrantId: string, result: WarrantResult): Promise<unknown>;
}

export function createWarrantApi(
  { apiUrl, httpAdapter, deviceName, installationId }: CompanionPorts,
  getToken: () => string | undefined,
): WarrantApi {
  const createClient = () => createApiClient({ apiUrl, httpAdapter, token: getToken() });
  return {
    async redeemPairingCode(code) {
      const body = { code, deviceName, installationId };
      return (await redeemPairingCode({ ...createClient(), body })).data;
    },
    deleteDevice: (id) => deleteDevice({ ...createClient(), path: { id } }),
    listPendingWarrants: async () => (await listPendingWarrants(createClient())).data,
    async claimSentence(id, sentenceId) {
      return (await claimSentence({ ...createClient(), path: { id }, body: { sentenceId } })).data;
    },
    reportResult: (id, result) =>
      reportWarrantResults({ ...createClient(), path: { id }, body: { results: [result] } }),
  };
}
