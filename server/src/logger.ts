import { DrizzleQueryError } from 'drizzle-orm';
import {
  pino,
  stdSerializers,
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
} from 'pino';

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** A DrizzleQueryError contains the query parameters: emails, token hashes and chart content. */
function serializeError(error: Error): unknown {
  return stdSerializers.err(error instanceof DrizzleQueryError ? (error.cause as Error) : error);
}
