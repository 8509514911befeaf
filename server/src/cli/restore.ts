import { restoreDatabase } from '../db/backup.js';
import { runCommand } from './run-command.js';

await runCommand('restore', restoreDatabase);
