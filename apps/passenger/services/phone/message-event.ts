// partysocket copies each message into a MessageEvent. React Native has a global
// Event, and no global MessageEvent.
class DataEvent extends Event {
  readonly data: unknown;

  constructor(type: string, { data }: { data?: unknown } = {}) {
    super(type);
    this.data = data;
  }
}

if (!('MessageEvent' in globalThis))
  Object.assign(globalThis, { MessageEvent: DataEvent });
