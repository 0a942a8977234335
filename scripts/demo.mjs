/** `npm run demo`: the product with simulated reports. */

import './ready.mjs';
import { TSX, runNode } from './shell.mjs';

await runNode([...TSX, 'backend/demo/main.ts']);
