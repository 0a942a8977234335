/** Stops the backend that `startBackend` started, and removes its database. */

const { once } = require('node:events');
const { rmSync } = require('node:fs');

module.exports = async () => {
  const { child, dataDir } = globalThis.backend;
  if (child.kill()) await once(child, 'exit');
  rmSync(dataDir, { recursive: true, force: true });
};
