import type { SentenceCreate, State } from '@regnal/core/api';

import type { ListenerDevice } from './listener-device';
import type { Deletion, MacDevice } from './mac-device';
import type { Exchange, Network } from './network';
import type { World } from './world';

export type DecisionType =
  'createSentence' | 'revokeSentence' | 'createPardon' | 'deletePardon' | 'submitWarrant';

interface Decision {
  device: ListenerDevice;
  type: DecisionType;
  /** The songs of a warrant, or the one song of another decision. */
  songIds: string[];
  /** The index in `deliveries` of the first request after the decision. */
  deliveryIndex: number;
  isAcknowledged: boolean;
}

/** A request for a decision that the server has handled. */
interface Delivery {
  deviceName: string;
  type: DecisionType;
  songIds: (string | undefined)[];
  isRefused: boolean;
}

/** Checks that each decision reaches the server, and that the Mac deletes only what it may. */
export class DecisionOracle {
  private readonly decisions: Decision[] = [];
  private readonly deliveries: Delivery[] = [];
  private readonly songIdsBySentenceId = new Map<string, string>();
  private readonly sparedSentenceIds = new Set<string>();
  private readonly deletedSentenceIds = new Set<string>();

  constructor(
    private readonly world: World,
    network: Network,
    devices: readonly ListenerDevice[],
    mac: MacDevice,
  ) {
    network.on('handled', (exchange) => this.recordDelivery(exchange));
    mac.on('trackDeleted', (deletion) => this.checkDeletion(deletion));
    for (const device of devices) {
      device.on('clientOpened', (client) =>
        client.sentences.store.subscribe(({ sentences }) => {
          for (const { id, state } of sentences) {
            if (state === 'spared') this.recordSparedRow(id);
          }
        }),
      );
    }
  }

  /** `decide` resolves to whether the app acknowledged the decision. */
  async observeDecision(
    device: ListenerDevice,
    type: DecisionType,
    songIds: string[],
    decide: () => Promise<boolean>,
  ): Promise<void> {
    const deliveryIndex = this.deliveries.length;
    this.decisions.push({ device, type, songIds, deliveryIndex, isAcknowledged: await decide() });
  }

  checkFinalState(state: State): void {
    for (const decision of this.decisions.filter(({ isAcknowledged }) => isAcknowledged)) {
      for (const songId of decision.songIds) {
        const description = `${decision.device.name}, ${decision.type} ${songId}`;
        this.world.checkInvariant(
          this.isDelivered(decision, songId),
          `Lost decision: ${description}`,
        );
      }
    }
    for (const songId of new Set(this.decisions.flatMap(({ songIds }) => songIds))) {
      this.checkUncontestedSong(songId, state);
    }
    for (const sentence of state.sentences) {
      const isDecided = this.hasDecision('createSentence', sentence.libraryId);
      this.world.checkInvariant(isDecided, `Sentence without a decision: ${sentence.libraryId}`);
      if (sentence.state !== 'spared') continue;
      const isRevoked = this.hasDecision('revokeSentence', sentence.libraryId);
      this.world.checkInvariant(isRevoked, `Spared without a decision: ${sentence.libraryId}`);
    }
  }

  private isDelivered({ device, type, deliveryIndex }: Decision, songId: string): boolean {
    const isSent = this.deliveries
      .slice(deliveryIndex)
      .some(
        (delivery) =>
          delivery.deviceName === device.name &&
          delivery.type === type &&
          delivery.songIds.includes(songId),
      );
    const sentenceDeliveries = this.deliveries.filter(
      (delivery) => delivery.type === 'createSentence' && delivery.songIds.includes(songId),
    );
    switch (type) {
      case 'createSentence':
        // Another device's sentence can arrive between the tap and its effect.
        return isSent || sentenceDeliveries.some(({ deviceName }) => deviceName !== device.name);
      case 'revokeSentence':
        // A refused sentence is withdrawn on the device.
        return isSent || sentenceDeliveries.some(({ isRefused }) => isRefused);
      case 'submitWarrant':
        return isSent || this.hasDecision('revokeSentence', songId);
      default:
        return isSent;
    }
  }

  /** If one device made every decision on a song, and none failed, its last one is the final state. */
  private checkUncontestedSong(songId: string, { sentences, pardons }: State): void {
    const decisions = this.decisions.filter(
      ({ type, songIds }) => type !== 'submitWarrant' && songIds.includes(songId),
    );
    const lastDecision = decisions.at(-1);
    const isUncontested =
      decisions.every(
        ({ device, isAcknowledged }) => isAcknowledged && device === lastDecision?.device,
      ) && !this.deliveries.some(({ songIds, isRefused }) => isRefused && songIds.includes(songId));
    if (!lastDecision || !isUncontested) return;
    this.world.checkEqual(
      {
        isBanished: sentences.some((row) => row.libraryId === songId && row.state !== 'spared'),
        isPardoned: pardons.some((row) => row.libraryId === songId && !row.isDeleted),
      },
      {
        isBanished: lastDecision.type === 'createSentence',
        isPardoned: lastDecision.type === 'createPardon',
      },
      `Last decision on ${songId}`,
    );
  }

  private hasDecision(type: DecisionType, songId: string): boolean {
    return this.decisions.some((other) => other.type === type && other.songIds.includes(songId));
  }

  private recordDelivery({ link, request, response }: Exchange): void {
    if (response.status === 401) return;
    const addDelivery = (type: DecisionType, songIds: Delivery['songIds']): void => {
      const isRefused = response.status >= 400;
      this.deliveries.push({ deviceName: link.name, type, songIds, isRefused });
    };
    const getSongId = (sentenceId: string): string | undefined =>
      this.songIdsBySentenceId.get(sentenceId);
    const [, collection, id = '', action] = request.path.split('/');
    if (request.path === '/sentences') {
      const sentence = request.body as SentenceCreate;
      this.songIdsBySentenceId.set(sentence.id, sentence.libraryId);
      addDelivery('createSentence', [sentence.libraryId]);
    } else if (request.path === '/warrants') {
      const { sentenceIds } = request.body as { sentenceIds: string[] };
      addDelivery('submitWarrant', sentenceIds.map(getSongId));
    } else if (action === 'revocation') {
      addDelivery('revokeSentence', [getSongId(id)]);
    } else if (collection === 'pardons') {
      addDelivery(request.method === 'PUT' ? 'createPardon' : 'deletePardon', [id]);
    }
  }

  private recordSparedRow(sentenceId: string): void {
    this.sparedSentenceIds.add(sentenceId);
    this.checkNotSparedAndDeleted(sentenceId);
  }

  private checkDeletion({ libraryId, sentence, isPicked }: Deletion): void {
    const isAllowed = isPicked || sentence?.libraryId === libraryId;
    this.world.checkInvariant(
      isAllowed,
      `Wrong track deleted: ${libraryId} for ${sentence?.libraryId}`,
    );
    if (!sentence) return;
    this.deletedSentenceIds.add(sentence.id);
    this.checkNotSparedAndDeleted(sentence.id);
  }

  private checkNotSparedAndDeleted(sentenceId: string): void {
    const isBoth =
      this.sparedSentenceIds.has(sentenceId) && this.deletedSentenceIds.has(sentenceId);
    this.world.checkInvariant(
      !isBoth,
      `Spared and deleted: ${this.songIdsBySentenceId.get(sentenceId)}`,
    );
  }
}
