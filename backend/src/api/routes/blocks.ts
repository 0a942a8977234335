/** The authors that a user has blocked. */

import { block, blockList } from '@outage/contract';
import type { Backend } from '../../backend';
import { userOf } from '../access';
import { NO_CONTENT, noContent } from '../noContent';
import type { App } from '../types';

export function blockRoutes(api: App, { blocks }: Backend): void {
  api.get(
    '/blocks',
    {
      config: { access: 'user' },
      schema: { summary: 'The authors that you have blocked', response: { 200: blockList } },
    },
    async (request) => ({ items: await blocks.list(userOf(request)) }),
  );

  api.put(
    '/blocks/:handle',
    {
      config: { access: 'user' },
      schema: { summary: 'Block an author', params: block, response: NO_CONTENT },
    },
    (request, reply) => noContent(reply, blocks.add(userOf(request), request.params.handle)),
  );

  api.delete(
    '/blocks/:handle',
    {
      config: { access: 'user' },
      schema: { summary: 'Unblock an author', params: block, response: NO_CONTENT },
    },
    (request, reply) => noContent(reply, blocks.remove(userOf(request), request.params.handle)),
  );
}
