// A backend that answers each call with canned JSON, and remembers what it got.
import { endpoints } from '@ohtli/contract';
import type { Backend } from '@ohtli/passenger/services/backend';
import { CANNED_REPLIES } from './canned-replies';
import { NOW } from './samples';

export class CannedBackend implements Backend {
  url = 'https://ohtli.example';
  /** A test may replace one, also with a function of the input. */
  replies = { ...CANNED_REPLIES };
  /** The latest input of each call. */
  received = {};
  /** When set, every other call is left waiting for ever. */
  answersOnly?: string[];

  answers = async () => true;

  clientFor({ onServerTime }) {
    return async (name, input) => {
      this.received[name] = input;
      if (this.answersOnly?.includes(name) === false)
        await new Promise(() => {});
      onServerTime(Date.parse(NOW));
      const reply = this.replies[name];
      const data = typeof reply === 'function' ? reply(input) : reply;
      return endpoints[name].paged ? { data, next: null } : data;
    };
  }
}
