/** Writes the catalog seed as JSON: `tsx backend/seeds/build.ts OUT_FILE`. */

import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { buildSeed } from './seed';

const [outFile] = process.argv.slice(2);
if (!outFile) {
  console.error('Usage: tsx backend/seeds/build.ts OUT_FILE');
  process.exit(2);
}

const seed = buildSeed();
mkdirSync(dirname(outFile), { recursive: true });
writeFileSync(outFile, JSON.stringify(seed));
console.log(`${seed.services.length} services and ${seed.websites.length} websites in ${outFile}`);
