// Ohtli's server, as the app needs it.
import type { Call, Lang } from '@ohtli/contract';

export interface Caller {
  token: string | null;
  language: Lang;
  /** Told the server's time, in milliseconds, with each reply. */
  onServerTime(now: number): void;
}

export interface Backend {
  /** Where the server's public pages are. */
  url: string;
  /** Its calls reject with `Refused` when the server says no. */
  clientFor(caller: Caller): Call;
  answers(): Promise<boolean>;
}
