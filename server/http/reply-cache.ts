import { hash } from 'node:crypto';

import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';

import type { Snapshot } from '../snapshot';

const MAX_BYTES = 128 * 2 ** 20;
/** What an entry costs beyond its body, so that a flood of tiny replies is bounded too. */
const ENTRY_BYTES = 1024;

type Prepared = { body: Buffer; etag: string };

/** The tag comes from the content, so every instance gives the same one. */
function prepare(content: Buffer | object[]): Prepared {
  const body = Buffer.isBuffer(content) ? content : Buffer.from(JSON.stringify(content));
  return { body, etag: `"${hash('sha1', body, 'base64url')}"` };
}

export function sendPrepared(reply: FastifyReply, { body, etag }: Prepared): FastifyReply {
  reply.header('etag', etag).header('cache-control', 'no-cache');
  // A proxy that compresses the reply may have marked the tag as weak: W/"…".
  if (reply.request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();
  return reply.type('application/json; charset=utf-8').send(body);
}

/** Serialized replies, bounded in bytes, for as long as their snapshot is the current one. */
export class ReplyCache {
  private snapshot: Snapshot | undefined;
  private readonly replies = new LRUCache<string, Prepared>({
    maxSize: MAX_BYTES,
    sizeCalculation: ({ body }) => body.length + ENTRY_BYTES,
  });

  get(snapshot: Snapshot, key: string): Prepared | undefined {
    if (snapshot !== this.snapshot) {
      this.replies.clear();
      this.snapshot = snapshot;
    }
    return this.replies.get(key);
  }

  put(snapshot: Snapshot, key: string, content: Buffer | object[], ttl?: number): Prepared {
    const prepared = prepare(content);
    if (snapshot === this.snapshot) this.replies.set(key, prepared, { ttl });
    return prepared;
  }

  forget(key: string): void {
    this.replies.delete(key);
  }
}
