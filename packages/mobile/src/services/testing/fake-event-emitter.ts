type Listener = (...parameters: never[]) => void;

/** The event methods of an Expo module. */
export class FakeEventEmitter<Events extends Record<keyof Events, Listener>> {
  private readonly subscriptions = new Set<{ eventName: keyof Events; listener: Listener }>();

  addListener<Name extends keyof Events>(eventName: Name, listener: Events[Name]) {
    const subscription = { eventName, listener };
    this.subscriptions.add(subscription);
    return { remove: () => void this.subscriptions.delete(subscription) };
  }

  emit<Name extends keyof Events>(eventName: Name, ...parameters: Parameters<Events[Name]>): void {
    for (const subscription of this.subscriptions) {
      if (subscription.eventName === eventName) subscription.listener(...(parameters as never[]));
    }
  }
}

export function createNativeError(code: string): Error {
  return Object.assign(new Error(`The native call failed with ${code}`), { code });
}
