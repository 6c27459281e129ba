import { hash } from 'node:crypto';

import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';

import type { Snapshot } from '../snapshot';

const MAX_BYTES = 128 * 2 ** 20;
/** What an entry costs beyond its body, so that a flood of tiny replies is bounded too. */
const ENTRY_BYTES = 1024;
/** A longer reply that can be put together again is, so that it does not push out many short ones. */
const LONG_REPLY_BYTES = 16 * 1024;

type Build = () => Buffer;
type Prepared = { body: Buffer | Build; etag: string };

/**
 * Sets the headers, and gives what the handler should return: nothing if the client's copy is good.
 * Fastify sends a Buffer as it is, so this stands in for whatever type the route declares.
 */
export function bodyFor<Declared>(reply: FastifyReply, { body, etag }: Prepared): Declared {
  reply.header('etag', etag).header('cache-control', 'no-cache');
  // A proxy that compresses the reply may have marked the tag as weak: W/"…".
  if (reply.request.headers['if-none-match']?.includes(etag)) {
    reply.code(304);
    return undefined as Declared;
  }
  reply.type('application/json; charset=utf-8');
  return (Buffer.isBuffer(body) ? body : body()) as Declared;
}

/** Serialized replies, bounded in bytes, for as long as their snapshot is the current one. */
export class ReplyCache {
  private snapshot: Snapshot | undefined;
  private readonly replies = new LRUCache<string, Prepared>({
    maxSize: MAX_BYTES,
    sizeCalculation: ({ body }) => ENTRY_BYTES + (Buffer.isBuffer(body) ? body.length : 0),
  });

  get(snapshot: Snapshot, key: string): Prepared | undefined {
    if (snapshot !== this.snapshot) {
      this.replies.clear();
      this.snapshot = snapshot;
    }
    return this.replies.get(key);
  }

  /** `content` is the records, or a function that gives the same JSON each time. */
  put(snapshot: Snapshot, key: string, content: object[] | Build, ttl?: number): Prepared {
    const isRecords = Array.isArray(content);
    const body = isRecords ? Buffer.from(JSON.stringify(content)) : content();
    // The tag comes from the content, so every instance gives the same one.
    const etag = `"${hash('sha1', body, 'base64url')}"`;
    const kept = isRecords || body.length <= LONG_REPLY_BYTES ? body : content;
    if (snapshot === this.snapshot) this.replies.set(key, { body: kept, etag }, { ttl });
    return { body, etag };
  }

  forget(key: string): void {
    this.replies.delete(key);
  }
}
