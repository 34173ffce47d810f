// Which operator holds a token, and what operators have changed.
import type { AuditEntry } from '@ohtli/contract/console';
import type { Dated } from '../../../utils/dated';
import type { Db } from '../../connection';
import { readPage, type Listing } from './listing';

export interface OperatorSession {
  /** The operator's. */
  id: string;
  name: string;
  tokenHash: string;
}

export async function operatorByTokenHash(db: Db, hash: string, now: Date) {
  const [session] = await db.rows<OperatorSession>(
    `select id, name, token_hash as "tokenHash"
     from operator_sessions join operators on id = operator_id
     where token_hash = $1 and expires_at > $2`,
    [hash, now]
  );
  return session;
}

const AUDIT_TRAIL: Listing = {
  select: `
    select a.id, a.at, o.name as "operatorName", a.action,
      a.subject_id as "subjectId", a.details, a.confirmed,
      u.name as "passengerName"
    from audit_entries a join operators o on o.id = a.operator_id
    left join users u on u.id = (a.details->>'userId')::uuid`,
  table: 'audit_entries a',
  order: ['a.serial'],
  direction: 'desc',
};

export const auditPage = (db: Db, page: { cursor?: string }) =>
  readPage<Dated<AuditEntry>>(db, AUDIT_TRAIL, [], page);
