import type { ListenerDevice } from './listener-device';
import type { Exchange, Network } from './network';
import type { World } from './world';

const PAID_ROUTE_PATTERN = /^(POST \/(sentences|warrants|pairing)|PUT \/pardons\/.*)$/;

/** Judges the unlock by what the listener paid for. */
export class UnlockOracle {
  /** The listener has made a genuine purchase, and has not been refunded. */
  isPaid = false;
  private hasEverVerified = false;

  constructor(
    private readonly world: World,
    network: Network,
    devices: readonly ListenerDevice[],
  ) {
    network.on('handled', (exchange) => this.checkExchange(exchange));
    for (const device of devices) {
      device.on('clientOpened', (client) =>
        client.account.store.subscribe(({ account }) => {
          const isJustified = !account.isUnlocked || this.hasEverVerified;
          world.check(isJustified, `Unlocked without a verified purchase: ${device.name}`);
        }),
      );
    }
  }

  private checkExchange({ request, response }: Exchange): void {
    if (response.status >= 400) return;
    const route = `${request.method} ${request.path}`;
    if (route === 'POST /purchases') this.hasEverVerified = true;
    if (route === 'POST /purchases' || PAID_ROUTE_PATTERN.test(route)) {
      this.world.check(this.isPaid, `Accepted without a purchase: ${route}`);
    }
  }
}
