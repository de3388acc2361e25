import { consoleTransport, logger } from 'react-native-logs';

const log = logger.createLogger({
  severity: 'warn',
  transport: consoleTransport,
});

/** Logs only the error's message: its other fields can hold request data. */
export function logError(context: string, error: unknown): void {
  log.warn(
    `${context}: ${error instanceof Error ? error.message : 'non-Error value thrown'}`,
  );
}
