// Notices about a trip. No vendor is taken, so the phone's entry hands in none,
// and the server texts her instead.

export interface TappedNotice {
  tripId: string;
}

export interface PushNotifier {
  /** Starts showing notices, once she is signed in. */
  register(): Promise<void>;
  /** Reports each notice that she taps, until the returned function is called. */
  onMessage(listener: (message: TappedNotice) => void): () => void;
}
