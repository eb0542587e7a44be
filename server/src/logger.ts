import winston from 'winston';

export type Logger = winston.Logger;

/** Creates a logger that writes one JSON object per line to standard output. */
export function createLogger(): Logger {
  return winston.createLogger({
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Console()],
  });
}

/** Logs only the stack of `error`, because other properties of driver errors can hold row values. */
export function logError(logger: Logger, message: string, error: unknown): void {
  logger.error(message, { error: error instanceof Error ? error.stack : String(error) });
}
