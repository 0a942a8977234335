/** `npm run build -- [STEP...]`: the steps whose inputs have changed. */

import { build } from './steps.mjs';

const names = process.argv.slice(2);
await build(names.length > 0 ? names : undefined);
