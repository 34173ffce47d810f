// Work that must happen even if this server dies, kept by pg-boss.
import { DAY_S } from '@ohtli/contract';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Db, Tx } from './connection';

/** A queue for each outside service, so that a slow one delays no other. */
export const LANES = ['urgent', 'texts', 'mail', 'payments'] as const;
export type Lane = (typeof LANES)[number];

/** Arguments are ids: never codes, links or personal values. */
export interface JobOrder {
  name: string;
  args: object;
}

const PATIENT: PgBoss.SendOptions = {
  // Longer than any gateway waits, so only a dead server's job expires.
  expireInSeconds: 60,
  // Doubling from a second, this keeps trying for about two days.
  retryLimit: 17,
  retryDelay: 1,
  retryBackoff: true,
};

// Doubling would keep an emergency's text waiting as long again as an outage.
const INSISTENT: PgBoss.SendOptions = {
  expireInSeconds: 15,
  retryLimit: DAY_S / 3,
  retryDelay: 3,
};

export class JobQueue {
  readonly boss: PgBoss;
  /** Set by the workers, to start on a job without waiting for a poll. */
  onQueued?: (lane: Lane) => void;

  constructor(
    private readonly db: Db,
    log: Logger
  ) {
    this.boss = new PgBoss({
      db: {
        executeSql: (text, values) =>
          db.withClient((client) => client.query(text, values)),
      },
      schedule: false,
      maintenanceIntervalSeconds: 5,
    });
    this.boss.on('error', (err) => log.error({ err }, 'The job queue failed'));
  }

  async start(): Promise<void> {
    // Servers that create pg-boss's tables at the same moment deadlock.
    await this.db.transaction(async (tx) => {
      await this.db.rows(
        `select pg_advisory_xact_lock(hashtext('ohtli queues'))`,
        [],
        tx
      );
      await this.boss.start();
      for (const lane of LANES) await this.boss.createQueue(lane);
    });
  }

  /** The job exists if and only if `tx` commits. */
  async add(lane: Lane, order: JobOrder, tx: Tx): Promise<void> {
    await this.boss.send(lane, order, {
      ...(lane === 'urgent' ? INSISTENT : PATIENT),
      db: {
        executeSql: async (text, values: unknown[]) => ({
          rows: await this.db.rows(
            text,
            values.map((value) => value ?? null),
            tx
          ),
        }),
      },
    });
    tx.afterCommit(() => this.onQueued?.(lane));
  }

  async close(): Promise<void> {
    await this.boss.stop({ graceful: false });
  }
}
