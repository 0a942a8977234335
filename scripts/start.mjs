/** `npm start`: the product on this machine, from a fresh clone. */

import './ready.mjs';
import { CLI, DATA_ENV, runNode } from './shell.mjs';

await runNode([CLI, 'serve', '--local'], { env: DATA_ENV });
