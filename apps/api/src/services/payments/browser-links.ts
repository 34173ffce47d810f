// The way out to the browser, where she approves things, and the way back.
import { Refusal } from '../../errors/refusal';
import type { Context } from '../context';

export const CARD_PAGE_PATH = '/pay/card';
export const RETURN_PATH = '/pay/return';

/** Refuses any link but the app's own, so that we redirect nowhere else. */
export function appLink({ settings }: Context, link?: string): URL {
  const url = new URL(link ?? `${settings.APP_SCHEMES[0]}://payment`);
  if (!settings.APP_SCHEMES.includes(url.protocol.slice(0, -1))) {
    throw new Refusal('not_an_app_link', { field: 'returnUrl' });
  }
  return url;
}

/** The processor is given web addresses, which lead on to the app's link. */
export function waysBack({ settings }: Context, to: string) {
  const after = (outcome: string) =>
    `${settings.PUBLIC_URL}${RETURN_PATH}?${new URLSearchParams({ to, outcome })}`;
  return { doneUrl: after('done'), cancelUrl: after('cancelled') };
}

/** The id is in the fragment, which reaches no server's log. */
export const cardPageUrl = (ctx: Context, id: string) =>
  `${ctx.settings.PUBLIC_URL}${CARD_PAGE_PATH}#${id}`;
