// Where she is.
import type { LatLng } from '@ohtli/contract';

export interface Locator {
  /** Whether the app may know. Only with `ask` may the system prompt her. */
  isAllowed(options: { ask: boolean }): Promise<boolean>;
  /** Reports each position until the returned function is called. */
  watch(onPosition: (position: LatLng) => void): () => void;
}
