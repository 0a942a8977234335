/** Serves the web app, the back office and the logos. */

import { join, sep } from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { Backend } from '../backend';
import { Refusal } from '../support/errors';
import type { App } from './types';

const FOR_GOOD = 'public, max-age=31536000, immutable';
/** The folders in which every file's name carries a hash of its contents. */
const HASHED = /^\/(?:_expo\/static|assets)\//;

/** A single-page site: any address that is not a file gets its `index.html`. */
async function serveSite(site: App, root: string): Promise<void> {
  await site.register(staticFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const isHashed = HASHED.test(path.slice(root.length).replaceAll(sep, '/'));
      response.setHeader('cache-control', isHashed ? FOR_GOOD : 'no-cache');
      response.setHeader('vary', 'Accept-Encoding');
    },
  });
  site.setNotFoundHandler((request, reply) => {
    const isPage =
      ['GET', 'HEAD'].includes(request.method) &&
      !HASHED.test(request.url.slice(site.prefix.length));
    if (!isPage) throw new Refusal('not_found', 'There is no such page.');
    return reply.sendFile('index.html');
  });
}

export async function serveSites(
  app: App,
  { assetsDir, catalog, settings }: Backend,
): Promise<void> {
  const isHttps = settings.publicUrl?.startsWith('https:') ?? false;
  await app.register(helmet, {
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    // Browsers ignore these over plain HTTP, and log an error.
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
    contentSecurityPolicy: {
      directives: {
        fontSrc: ["'self'"],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
  });

  app.get<{ Params: { file: string } }>('/icons/:file', (request, reply) => {
    const path = catalog.services.iconPath(request.params.file);
    if (!path) throw new Refusal('not_found', 'There is no such logo.');
    return reply
      .headers({ 'cache-control': FOR_GOOD, 'cross-origin-resource-policy': 'cross-origin' })
      .type('image/svg+xml')
      .send(
        `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path fill="currentColor" d="${path}"/></svg>`,
      );
  });

  app.get('/admin', (_request, reply) => reply.redirect('/admin/'));
  await app.register((site: App) => serveSite(site, join(assetsDir, 'web')));
  await app.register((site: App) => serveSite(site, join(assetsDir, 'admin')), {
    prefix: '/admin',
  });
}
