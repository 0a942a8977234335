/**
 * What `pg` takes for a socket, with the embedded engine at the far end. One driver thus serves both
 * databases, and when the engine dies the pool starts another as it would redial a server.
 */

import { existsSync } from 'node:fs';
import { Duplex } from 'node:stream';
import { Worker } from 'node:worker_threads';
import { SECOND } from '@outage/contract';

/** While the engine cannot start, waiting queries fail at once instead of each trying in turn. */
const RETRY_PAUSE = 2 * SECOND;

export class EngineSocket extends Duplex {
  private engine?: Worker;
  private isReady = false;
  private nextStartAt = 0;

  /** Once the engine has let go of the folder: the time from which another may be started. */
  readonly released = new Promise<number>((resolve) => {
    this.once('close', () => resolve(this.nextStartAt));
  });

  constructor(
    private readonly folder: string,
    private readonly lastReleased = Promise.resolve(0),
  ) {
    super();
  }

  connect(): void {
    void this.lastReleased.then((nextStartAt) => {
      this.nextStartAt = nextStartAt;
      if (performance.now() >= nextStartAt) this.start();
      else this.destroy(new Error('The embedded database has just failed to start.'));
    });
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
    this.engine.on('message', (reply: Uint8Array | string | null) => {
      if (typeof reply === 'string') this.destroy(new Error(reply));
      else if (reply) this.push(reply);
      else {
        this.isReady = true;
        this.emit('connect');
      }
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
    if (this.engine && !this.isReady) this.nextStartAt = performance.now() + RETRY_PAUSE;
    void Promise.resolve(this.engine?.terminate()).then(() => done(error));
  }
}
