import { backUpDatabase } from '../db/backup.js';
import { runCommand } from './run-command.js';

await runCommand('backup', backUpDatabase);
