import { DrizzleQueryError } from 'drizzle-orm';
import { configSchema, loadConfig } from '../config.js';

/** Runs `command` on DATABASE_URL and the path in the first argument, and reports the outcome. */
export async function runCommand(
  name: string,
  command: (databaseUrl: string, backupPath: string) => Promise<void>,
): Promise<void> {
  const { DATABASE_URL } = loadConfig(configSchema.pick({ DATABASE_URL: true }));
  const [backupPath] = process.argv.slice(2);
  try {
    if (!backupPath) throw new Error(`Usage: npm run ${name} -- <backup file>`);
    await command(DATABASE_URL, backupPath);
    console.log(`The ${name} of ${DATABASE_URL} is complete.`);
  } catch (error) {
    const cause = error instanceof DrizzleQueryError ? error.cause : error;
    console.error(`The ${name} of ${DATABASE_URL} failed. ${String(cause)}`);
    process.exitCode = 1;
  }
}
