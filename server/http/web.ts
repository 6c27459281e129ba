import compress from '@fastify/compress';
import serveStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';

import { refuse } from './errors';

/** Expo puts a hash of each bundle's and asset's content in its name. */
const HASHED_NAME = /[.-][\da-f]{32}(@\dx)?\.\w+$/;
const ASSET_PATH = /^\/(_expo|assets)\//;

/** The web build. It is one page, so any path that names no file gets that page. */
export const web: FastifyPluginAsync<{ folder: string }> = async (site, { folder }) => {
  await site.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await site.register(serveStatic, { root: folder, dotfiles: 'ignore', cacheControl: false });

  site.addHook('onSend', async (request, reply) => {
    const isHashed =
      reply.statusCode < 400 &&
      ASSET_PATH.test(request.url) &&
      HASHED_NAME.test(request.url.split('?')[0]!);
    reply.headers({
      'cache-control': isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
      'x-content-type-options': 'nosniff',
      // The page's address can hold a ZIP or a supplier, which other sites have no need to see.
      'referrer-policy': 'no-referrer',
    });
  });

  site.setNotFoundHandler(({ method, url }, reply) =>
    (method === 'GET' || method === 'HEAD') && !ASSET_PATH.test(url)
      ? reply.sendFile('index.html')
      : refuse(reply, 404, 'There is no such file.'),
  );
};
