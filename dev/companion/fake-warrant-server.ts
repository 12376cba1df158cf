import type { Sentence } from '@regnal/core';
import { type AxiosAdapter, AxiosError } from 'axios';

export const PAIRING_CODE = 'K7WQ4';
export const EXPIRED_PAIRING_CODE = 'XPRD2';

const WARRANT_ID = 'warrant-1';

export type Route = 'redeem' | 'pending' | 'claims' | 'results' | 'devices';

interface NetworkFault {
  /** Default: every route. */
  route?: Route;
  /** `request`: the route is unreachable. `response`: it takes effect, and the response is lost. */
  loses: 'request' | 'response';
}

interface WarrantItem {
  sentence: Sentence;
  claimedBy: string | null;
  outcome: string | null;
}

interface RequestBody {
  code: string;
  sentenceId: string;
  results: { sentenceId: string; outcome: string }[];
}

type Reply = [status: number, data?: unknown];

function createRefusal(status: number, code: string): Reply {
  return [status, { code, detail: code }];
}

function isOpen({ sentence, outcome }: WarrantItem): boolean {
  return sentence.state === 'awaiting' && outcome === null;
}

/** The companion's routes for one warrant, in memory. The flows in e2e/ use the real server. */
export class FakeWarrantServer {
  readonly items = new Map<string, WarrantItem>();
  /** A paired device's token is its ID. */
  readonly deviceIds = new Set<string>();
  networkFault: NetworkFault | null = null;
  private pairingCount = 0;

  addSentence(sentence: Sentence): void {
    this.items.set(sentence.id, { sentence: { ...sentence }, claimedBy: null, outcome: null });
  }

  getItem(sentenceId: string): WarrantItem {
    const item = this.items.get(sentenceId);
    if (!item) throw new Error(`The warrant has no sentence ${sentenceId}.`);
    return item;
  }

  /** Returns false if the sentence is claimed or struck. */
  revokeSentence(sentenceId: string): boolean {
    const { sentence, claimedBy } = this.getItem(sentenceId);
    if (claimedBy !== null || sentence.state === 'struck') return false;
    sentence.state = 'spared';
    return true;
  }

  readonly httpAdapter: AxiosAdapter = async (config) => {
    const route = config.url?.match(/redeem|pending|claims|results|devices/)?.[0] as Route;
    const fault = this.getNetworkFault(route);
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (fault?.loses === 'request') throw networkError;

    const token = String(config.headers.get('Authorization')).replace('Bearer ', '');
    const [status, data] = this.handleRequest(route, token, JSON.parse(config.data ?? '{}'));
    if (fault?.loses === 'response') throw networkError;

    const response = { status, statusText: '', headers: {}, config, data: JSON.stringify(data) };
    if (status < 400) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_REQUEST, config, null, response);
  };

  private getNetworkFault(route: Route): NetworkFault | null {
    const fault = this.networkFault;
    return fault?.route === undefined || fault.route === route ? fault : null;
  }

  private handleRequest(route: Route, deviceId: string, body: RequestBody): Reply {
    if (route === 'redeem') return this.redeemCode(body.code);
    if (!this.deviceIds.has(deviceId)) return createRefusal(401, 'unauthorized');
    switch (route) {
      case 'pending': {
        const sentences = [...this.items.values()].filter(isOpen).map((item) => item.sentence);
        return [200, sentences.length > 0 ? [{ id: WARRANT_ID, sentences }] : []];
      }
      case 'claims':
        return this.claimSentence(this.getItem(body.sentenceId), deviceId);
      case 'results':
        for (const { sentenceId, outcome } of body.results) {
          this.applyResult(this.getItem(sentenceId), outcome, deviceId);
        }
        return [200, { id: WARRANT_ID }];
      case 'devices':
        this.deviceIds.delete(deviceId);
        return [204];
    }
  }

  private redeemCode(code: string): Reply {
    if (code === EXPIRED_PAIRING_CODE) return createRefusal(410, 'code_expired');
    if (code !== PAIRING_CODE) return createRefusal(404, 'code_invalid');
    this.pairingCount += 1;
    const deviceId = `device-${this.pairingCount}`;
    this.deviceIds.add(deviceId);
    return [200, { token: deviceId, deviceId }];
  }

  private claimSentence(item: WarrantItem, deviceId: string): Reply {
    if (!isOpen(item)) return createRefusal(409, 'sentence_not_awaiting');
    if ((item.claimedBy ?? deviceId) !== deviceId) return createRefusal(409, 'sentence_claimed');
    item.claimedBy = deviceId;
    return [200, item.sentence];
  }

  private applyResult(item: WarrantItem, outcome: string, deviceId: string): void {
    if (!isOpen(item) || (item.claimedBy ?? deviceId) !== deviceId) return;
    item.outcome = outcome;
    item.claimedBy = null;
    if (outcome !== 'failed') item.sentence.state = 'struck';
  }
}
