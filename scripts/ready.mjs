/** Importing this leaves the checkout installed and built. */

import { install } from './install.mjs';
import { build } from './steps.mjs';

install();
await build();
