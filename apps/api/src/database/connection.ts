// The pool, the models on it, and a fast way to run the few hot queries.
import pg from 'pg';
import { QueryTypes, Sequelize, Transaction } from 'sequelize';
import { connectClient, SturdyClient, withUser } from './address';
import { defineModels, type Models } from './models';

export type Tx = Transaction;

/** Find options that lock the row, and still let new rows refer to it. */
export const locking = (tx: Tx) => ({
  transaction: tx,
  lock: Transaction.LOCK.NO_KEY_UPDATE,
});

export interface Db extends Models {
  sequelize: Sequelize;
  /** Inside, pass `tx` to every query: a second connection can deadlock. */
  transaction<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
  /**
   * Runs fixed SQL with `$1` parameters. Outside a transaction it is prepared
   * once per connection, so it must name its columns.
   */
  rows<Row extends object>(
    sql: string,
    values?: unknown[],
    tx?: Tx
  ): Promise<Row[]>;
  withClient<Result>(
    work: (client: pg.Client) => Promise<Result>
  ): Promise<Result>;
  close(): Promise<void>;
}

export async function openDatabase(
  address: string,
  session: pg.ClientConfig = {}
): Promise<Db> {
  await (await connectClient(address)).end();
  const sequelize = new Sequelize(withUser(address), {
    logging: false,
    dialectModule: { ...pg, Client: SturdyClient },
    dialectOptions: { keepAlive: true, ...session },
    pool: { max: 10, acquire: 15_000 },
    define: { underscored: true, timestamps: false, freezeTableName: true },
  });

  const withClient: Db['withClient'] = async (work) => {
    const pool = sequelize.connectionManager;
    const client = await pool.getConnection({ type: 'write' });
    try {
      return await work(client as pg.Client);
    } finally {
      pool.releaseConnection(client);
    }
  };

  const statementNames = new Map<string, string>();
  async function rows<Row extends object>(
    text: string,
    values: unknown[] = [],
    tx?: Tx
  ): Promise<Row[]> {
    if (tx) {
      return sequelize.query<Row>(text, {
        bind: values,
        type: QueryTypes.SELECT,
        transaction: tx,
      });
    }
    const name = statementNames.get(text) ?? `ohtli_${statementNames.size}`;
    statementNames.set(text, name);
    const result = await withClient((client) =>
      client.query<Row>({ name, text, values })
    );
    return result.rows;
  }

  return {
    ...defineModels(sequelize),
    sequelize,
    rows,
    withClient,
    transaction: (work) => sequelize.transaction(work),
    close: () => sequelize.close(),
  };
}
