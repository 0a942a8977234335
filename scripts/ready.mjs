/** Leaves the checkout installed and built. Packing it, or installing it from git, runs this too. */

import { install } from './install.mjs';
import { build } from './steps.mjs';

install();
await build();
