// Checks that the server's packages are installed and that PostgreSQL is reachable.
import { checkPrerequisites } from './lib/database.mjs';
import { runScript } from './lib/lifecycle.mjs';

await runScript(async () => checkPrerequisites());
