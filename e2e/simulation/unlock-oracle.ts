import type { ListenerDevice } from './listener-device';
import type { Exchange, Network } from './network';
import type { World } from './world';

const PAID_ROUTE_PATTERN = /^(POST \/(sentences|warrants|pairing)|PUT \/pardons\/.*)$/;

/** Checks that only a verified purchase unlocks the account. */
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
          world.checkInvariant(isJustified, `Unlocked without a verified purchase: ${device.name}`);
        }),
      );
    }
  }

  private checkExchange({ request, response }: Exchange): void {
    if (response.status >= 400) return;
    const route = `${request.method} ${request.path}`;
    if (route === 'POST /purchases') this.hasEverVerified = true;
    if (route === 'POST /purchases' || PAID_ROUTE_PATTERN.test(route)) {
      this.world.checkInvariant(this.isPaid, `Accepted without a purchase: ${route}`);
    }
  }
}
