// Sends texts through the HTTP interface of the operator's own Kannel.
import axios from 'axios';
import { z } from 'zod';
import type { SmsGateway } from './sms';

export const kannelSettings = z.object({
  /** Of its smsbox, as in http://kannel:13013. */
  KANNEL_URL: z.url({ protocol: /^https?$/ }),
  KANNEL_USERNAME: z.string(),
  KANNEL_PASSWORD: z.string(),
  /** The sender that the carrier registered. */
  KANNEL_FROM: z.string(),
});

const TIMEOUT_MS = 10_000;

// What the 7-bit alphabet shares with ASCII. Any other character, such as á,
// needs UCS-2 or arrives as a question mark, but UCS-2 halves what a part holds.
const FITS_SEVEN_BITS = /^[\n -Z_a-z]*$/;
const CODINGS = { sevenBits: 0, ucs2: 2 };
const PRIORITIES = { usual: 0, highest: 3 };

export function kannelGateway(
  settings: z.infer<typeof kannelSettings>
): SmsGateway {
  const http = axios.create({
    baseURL: settings.KANNEL_URL,
    timeout: TIMEOUT_MS,
    responseType: 'text',
    proxy: false,
    validateStatus: null,
  });

  return {
    async send({ to, text }, { urgent = false } = {}) {
      const { status, data } = await http.get<string>('/cgi-bin/sendsms', {
        params: {
          username: settings.KANNEL_USERNAME,
          password: settings.KANNEL_PASSWORD,
          from: settings.KANNEL_FROM,
          to,
          text,
          charset: 'UTF-8',
          coding: FITS_SEVEN_BITS.test(text) ? CODINGS.sevenBits : CODINGS.ucs2,
          priority: urgent ? PRIORITIES.highest : PRIORITIES.usual,
        },
      });
      // 0 is accepted, and 3 is queued until the carrier is back.
      if (status === 202 && /^[03]:/.test(data)) return;
      // Kannel's own words may quote the phone, which must stay out of the log.
      throw new Error(`Kannel did not take the text (HTTP ${status})`);
    },
  };
}
