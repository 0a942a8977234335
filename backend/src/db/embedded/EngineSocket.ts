/**
 * What `pg` takes for a socket, with the embedded engine at the far end. One driver thus serves both
 * databases, and when the engine dies the pool starts another as it would redial a server.
 */

import { existsSync } from 'node:fs';
import { Duplex } from 'node:stream';
import { Worker } from 'node:worker_threads';

export class EngineSocket extends Duplex {
  private engine?: Worker;

  /** Settles once the engine has let go of the folder. */
  readonly released = new Promise<void>((resolve) => this.once('close', resolve));

  constructor(
    private readonly folder: string,
    private readonly previous?: EngineSocket,
  ) {
    super();
  }

  connect(): void {
    void Promise.resolve(this.previous?.released).then(() => this.start());
  }

  setNoDelay(): void {
    // A message to a worker is never delayed.
  }

  ref(): void {
    this.engine?.ref();
  }

  private start(): void {
    if (this.destroyed) return;
    // Creating takes several engines' worth of memory, which only a worker's end gives back.
    const task = existsSync(this.folder) ? 'serve' : 'create';
    this.engine = new Worker(new URL('./engine.mjs', import.meta.url), {
      workerData: { task, folder: this.folder },
      execArgv: [],
    });
    this.engine.on('message', (reply: Uint8Array | null) => {
      if (reply) this.push(reply);
      else this.emit('connect');
    });
    this.engine.on('error', (error) => this.destroy(error));
    this.engine.on('exit', () => (task === 'create' ? this.start() : this.destroy()));
  }

  override _read(): void {
    // Replies are pushed as they arrive.
  }

  override _writev(chunks: { chunk: Buffer }[], done: () => void): void {
    // Copied out of Node's shared buffer pool, all of which would otherwise be cloned.
    const request = new Uint8Array(Buffer.concat(chunks.map(({ chunk }) => chunk)));
    this.engine?.postMessage(request, [request.buffer]);
    done();
  }

  override _final(done: () => void): void {
    this.engine?.postMessage(null);
    done();
  }

  override _destroy(error: Error | null, done: (error: Error | null) => void): void {
    void Promise.resolve(this.engine?.terminate()).then(() => done(error));
  }
}
