/** The reply of a write that has nothing to say. */

import type { FastifyReply } from 'fastify';
import { z } from 'zod';

export const NO_CONTENT = { 204: z.undefined().describe('Done') };

export async function noContent(reply: FastifyReply, work: Promise<void>): Promise<undefined> {
  await work;
  reply.code(204);
  return undefined;
}
