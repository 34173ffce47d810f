// The server's log. It holds no codes, tokens or phones.
import { pino, type DestinationStream, type Logger } from 'pino';

// Errors from Sequelize and axios carry the values that they were sent.
const withoutPayload = (error: unknown) =>
  error instanceof Error
    ? { type: error.name, message: error.message, stack: error.stack }
    : { message: String(error) };

export const createLog = (level: string, to?: DestinationStream): Logger =>
  pino({ level, serializers: { err: withoutPayload } }, to);
