/** `npm run build [STEP...]`, which installing this package from git also runs. */

import { build } from './steps.mjs';

const names = process.argv.slice(2);
await build(names.length > 0 ? names : undefined);
