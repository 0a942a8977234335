/** `npm run -s cli -- ARGS`: the built command, on the checkout's data, from the caller's folder. */

import { CLI, DATA_ENV, runNode } from './shell.mjs';

await runNode([CLI, ...process.argv.slice(2)], { cwd: process.env.INIT_CWD, env: DATA_ENV });
