// One-time codes that prove she holds a phone.
import { randomInt } from 'node:crypto';
import { addSeconds, HOUR_S, LIMITS, WAITS, type Lang } from '@ohtli/contract';
import { Refusal } from '../../errors/refusal';
import { signInText } from '../../i18n/account-texts';
import { keyedHash } from '../../utils/secrets';
import type { Context } from '../context';
import { returnQuotas, spendQuotas, type Quota } from '../quotas';
import { textQuotas } from './text-quotas';

const TRIES = 5;

const quotasFor = (phone: string): Quota[] => [
  {
    key: `resend ${phone}`,
    limit: 1,
    windowS: WAITS.codeResend,
    refusal: 'code_too_soon',
  },
  {
    key: `codes ${phone}`,
    limit: 5,
    windowS: HOUR_S,
    refusal: 'too_many_codes',
  },
  ...textQuotas(phone, phone),
];

const hashesOf = ({ settings }: Context, phone: string, code: string) => ({
  phoneHash: keyedHash(settings.HASH_KEY, phone),
  codeHash: keyedHash(settings.HASH_KEY, `${phone} ${code}`),
});

export async function textCode(ctx: Context, phone: string, language: Lang) {
  const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(
    LIMITS.codeDigits,
    '0'
  );
  const quotas = quotasFor(phone);
  await ctx.db.transaction(async (tx) => {
    await spendQuotas(ctx, quotas, tx);
    await ctx.db.signInCodes.upsert(
      {
        ...hashesOf(ctx, phone, code),
        tries: 0,
        expiresAt: addSeconds(ctx.clock.now(), WAITS.codeLife),
      },
      { transaction: tx }
    );
  });

  // Sent directly, because a queued job would store the code.
  try {
    await ctx.sms.send({ to: phone, text: signInText(code)[language] });
  } catch (err) {
    ctx.log.error({ err }, 'A sign-in code was not sent');
    await returnQuotas(ctx, quotas);
    // Uncounted, a code that stayed good would allow endless guesses.
    await ctx.db.signInCodes.destroy({ where: hashesOf(ctx, phone, code) });
    throw new Refusal('text_not_sent');
  }
}

/** Uses the code up, or refuses. */
export async function redeemCode(ctx: Context, phone: string, code: string) {
  const { phoneHash, codeHash } = hashesOf(ctx, phone, code);
  // The refusal is thrown after the commit, so that a wrong try is counted.
  const fault = await ctx.db.transaction(async (transaction) => {
    const sent = await ctx.db.signInCodes.findByPk(phoneHash, {
      transaction,
      lock: true,
    });
    if (!sent || sent.tries >= TRIES || sent.expiresAt < ctx.clock.now()) {
      return 'code_expired';
    }
    if (sent.codeHash !== codeHash) {
      await sent.increment('tries', { transaction });
      return 'code_wrong';
    }
    await sent.destroy({ transaction });
    return null;
  });
  if (fault) throw new Refusal(fault, { field: 'code' });
}
