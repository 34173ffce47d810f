// How servers tell each other what changed, over LISTEN and NOTIFY.
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { CarPosition } from '@ohtli/contract';
import type pg from 'pg';
import type { Background } from '../utils/background';
import { connectClient } from './address';
import type { Db, Tx } from './connection';

export interface Topics {
  /** Something that her app shows about this trip changed. */
  trip: { tripId: string };
  /** This driver's offer or trip changed. */
  shift: { driverId: string };
  position: CarPosition;
  tokenEnded: { tokenHash: string };
  cities: null;
  /** Local only: the connection was down, so any message may have been lost. */
  gap: null;
}

type Message = [topic: keyof Topics, payload: unknown];

const CHANNEL = 'ohtli';
const BATCH_MS = 25;
// PostgreSQL refuses a payload of 8,000 bytes.
const PAYLOAD_BYTES = 7800;
// One payload a line, which spares escaping every quote of its JSON.
const NOTIFY = `select pg_notify('${CHANNEL}', string_to_table($1, chr(10)))`;

export class Bus {
  private readonly id = randomUUID();
  private readonly local = new EventEmitter();
  private listener?: pg.Client;
  private outbox: string[] = [];

  constructor(
    private readonly db: Db,
    private readonly address: string,
    private readonly background: Background
  ) {}

  async start(): Promise<void> {
    await this.listen();
    this.background.every(BATCH_MS, 'Relaying', () => this.flush());
    this.background.every(500, 'Listening again', async () => {
      if (this.listener) return;
      await this.listen();
      this.local.emit('gap', null);
    });
  }

  get listening(): boolean {
    return this.listener !== undefined;
  }

  on<Topic extends keyof Topics>(
    topic: Topic,
    handle: (payload: Topics[Topic]) => void
  ): void {
    this.local.on(topic, handle);
  }

  /** Reaches every server, this one too, if and when `tx` commits. */
  async publish<Topic extends keyof Topics>(
    topic: Topic,
    payload: Topics[Topic],
    tx: Tx
  ): Promise<void> {
    const message = JSON.stringify([topic, payload]);
    await this.db.rows(NOTIFY, [this.envelope([message])], tx);
    tx.afterCommit(() => void this.local.emit(topic, payload));
  }

  /** The light path: this server at once, the others in the next batch. */
  stream<Topic extends keyof Topics>(
    topic: Topic,
    payload: Topics[Topic]
  ): void {
    this.local.emit(topic, payload);
    this.outbox.push(JSON.stringify([topic, payload]));
  }

  async close(): Promise<void> {
    await this.listener?.end();
  }

  private envelope(messages: string[]): string {
    return `${this.id}[${messages.join()}]`;
  }

  private async flush(): Promise<void> {
    if (this.outbox.length === 0) return;
    const batches: string[][] = [];
    let room = 0;
    for (const message of this.outbox) {
      const size = Buffer.byteLength(message) + 1;
      if (size > room) {
        batches.push([]);
        room = PAYLOAD_BYTES;
      }
      batches.at(-1)?.push(message);
      room -= size;
    }
    this.outbox = [];
    const lines = batches.map((batch) => this.envelope(batch));
    await this.db.rows(NOTIFY, [lines.join('\n')]);
  }

  private async listen(): Promise<void> {
    const client = await connectClient(this.address);
    client.on('error', () => void client.end());
    client.on('end', () => {
      if (this.listener === client) this.listener = undefined;
    });
    client.on('notification', ({ payload = '' }) => {
      if (payload.startsWith(this.id)) return;
      const messages = JSON.parse(payload.slice(this.id.length)) as Message[];
      for (const message of messages) this.local.emit(...message);
    });
    await client.query(`listen ${CHANNEL}`);
    this.listener = client;
  }
}
