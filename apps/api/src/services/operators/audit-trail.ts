// The record of who changed what.
import type { Parsed } from '@ohtli/contract';
import { AUDITED_FIELDS } from '@ohtli/contract/console';
import { auditPage } from '../../database/queries/console/operators';
import { Refusal } from '../../errors/refusal';
import type { Context } from '../context';

const KEPT_FIELDS = new Set<string>(AUDITED_FIELDS);

const idOf = (thing: unknown) => (thing as { id?: string } | null)?.id ?? null;

const keptOf = (thing: unknown) =>
  Object.fromEntries(
    Object.entries(thing ?? {}).filter(([field]) => KEPT_FIELDS.has(field))
  );

/** Writes the entry first, so that no crash can leave a change unrecorded. */
export async function onTheRecord<Result>(
  ctx: Context,
  { input, ...who }: { operatorId: string; action: string; input: object },
  change: () => Result | Promise<Result>
): Promise<Result> {
  const entry = await ctx.db.auditEntries.create({
    ...who,
    subjectId: idOf(input),
    details: keptOf(input),
    confirmed: false,
    at: ctx.clock.now(),
  });
  try {
    const result = await change();
    await entry.update({
      subjectId: entry.subjectId ?? idOf(result),
      details: { ...keptOf(result), ...entry.details },
      confirmed: true,
    });
    return result;
  } catch (error) {
    if (error instanceof Refusal) await entry.destroy();
    throw error;
  }
}

export const auditTrail = (ctx: Context, page: Parsed<'listAuditTrail'>) =>
  auditPage(ctx.db, page);
