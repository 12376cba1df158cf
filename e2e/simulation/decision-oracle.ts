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
  /** How many requests the server had answered when the listener decided. */
  answerIndex: number;
  isAcknowledged: boolean;
}

interface Answer {
  deviceName: string;
  type: DecisionType;
  songIds: (string | undefined)[];
  isRefused: boolean;
}

/** Judges the register: each decision reaches the server, and the Mac deletes only what it may. */
export class DecisionOracle {
  private readonly decisions: Decision[] = [];
  private readonly answers: Answer[] = [];
  private readonly songIdsBySentenceId = new Map<string, string>();
  private readonly sparedSentenceIds = new Set<string>();
  private readonly deletedSentenceIds = new Set<string>();

  constructor(
    private readonly world: World,
    network: Network,
    devices: readonly ListenerDevice[],
    mac: MacDevice,
  ) {
    network.on('handled', (exchange) => this.recordAnswer(exchange));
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
    const answerIndex = this.answers.length;
    this.decisions.push({ device, type, songIds, answerIndex, isAcknowledged: await decide() });
  }

  checkFinalState(state: State): void {
    for (const decision of this.decisions.filter(({ isAcknowledged }) => isAcknowledged)) {
      for (const songId of decision.songIds) {
        const description = `${decision.device.name}, ${decision.type} ${songId}`;
        this.world.check(this.isDelivered(decision, songId), `Lost decision: ${description}`);
      }
    }
    for (const songId of new Set(this.decisions.flatMap(({ songIds }) => songIds))) {
      this.checkUncontestedSong(songId, state);
    }
    for (const sentence of state.sentences) {
      const isDecided = this.hasDecision('createSentence', sentence.libraryId);
      this.world.check(isDecided, `Sentence without a decision: ${sentence.libraryId}`);
      if (sentence.state !== 'spared') continue;
      const isRevoked = this.hasDecision('revokeSentence', sentence.libraryId);
      this.world.check(isRevoked, `Spared without a decision: ${sentence.libraryId}`);
    }
  }

  private isDelivered({ device, type, answerIndex }: Decision, songId: string): boolean {
    const songAnswers = this.answers.filter((answer) => answer.songIds.includes(songId));
    const isSentenceAnswer = (answer: Answer): boolean => answer.type === 'createSentence';
    const isAnswered = this.answers
      .slice(answerIndex)
      .some(
        (answer) =>
          answer.deviceName === device.name &&
          answer.type === type &&
          answer.songIds.includes(songId),
      );
    switch (type) {
      case 'createSentence':
        // Another device's sentence can arrive between the tap and its effect.
        return isAnswered || songAnswers.some((a) => isSentenceAnswer(a) && isOther(a, device));
      case 'revokeSentence':
        // A refused sentence is withdrawn on the device.
        return isAnswered || songAnswers.some((a) => isSentenceAnswer(a) && a.isRefused);
      case 'submitWarrant':
        return isAnswered || this.hasDecision('revokeSentence', songId);
      default:
        return isAnswered;
    }
  }

  /** If one device made every decision on a song, and none failed, its last one stands. */
  private checkUncontestedSong(songId: string, { sentences, pardons }: State): void {
    const decisions = this.decisions.filter(
      ({ type, songIds }) => type !== 'submitWarrant' && songIds.includes(songId),
    );
    const lastDecision = decisions.at(-1);
    const isUncontested =
      decisions.every(
        ({ device, isAcknowledged }) => isAcknowledged && device === lastDecision?.device,
      ) && !this.answers.some(({ songIds, isRefused }) => isRefused && songIds.includes(songId));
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

  private recordAnswer({ link, request, response }: Exchange): void {
    if (response.status === 401) return;
    const record = (type: DecisionType, songIds: Answer['songIds']): void => {
      const isRefused = response.status >= 400;
      this.answers.push({ deviceName: link.name, type, songIds, isRefused });
    };
    const getSongId = (sentenceId: string) => this.songIdsBySentenceId.get(sentenceId);
    const [, collection, id = '', action] = request.path.split('/');
    if (request.path === '/sentences') {
      const sentence = request.body as SentenceCreate;
      this.songIdsBySentenceId.set(sentence.id, sentence.libraryId);
      record('createSentence', [sentence.libraryId]);
    } else if (request.path === '/warrants') {
      const { sentenceIds } = request.body as { sentenceIds: string[] };
      record('submitWarrant', sentenceIds.map(getSongId));
    } else if (action === 'revocation') {
      record('revokeSentence', [getSongId(id)]);
    } else if (collection === 'pardons') {
      record(request.method === 'PUT' ? 'createPardon' : 'deletePardon', [id]);
    }
  }

  private recordSparedRow(sentenceId: string): void {
    this.sparedSentenceIds.add(sentenceId);
    this.checkNotSparedAndDeleted(sentenceId);
  }

  private checkDeletion({ libraryId, sentence, isPicked }: Deletion): void {
    const isAllowed = isPicked || sentence?.libraryId === libraryId;
    this.world.check(isAllowed, `Wrong track deleted: ${libraryId} for ${sentence?.libraryId}`);
    if (!sentence) return;
    this.deletedSentenceIds.add(sentence.id);
    this.checkNotSparedAndDeleted(sentence.id);
  }

  private checkNotSparedAndDeleted(sentenceId: string): void {
    const isBoth =
      this.sparedSentenceIds.has(sentenceId) && this.deletedSentenceIds.has(sentenceId);
    this.world.check(!isBoth, `Spared and deleted: ${this.songIdsBySentenceId.get(sentenceId)}`);
  }
}

function isOther({ deviceName }: Answer, device: ListenerDevice): boolean {
  return deviceName !== device.name;
}
