import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';

import type { Snapshot } from '../snapshot';

const MAX_BYTES = 128 * 2 ** 20;
/** What an entry costs beyond its body, so that a flood of tiny replies is bounded too. */
const ENTRY_BYTES = 1024;
/** A longer reply is kept gzipped, in a tenth of the room, and rebuilt for a client without gzip. */
const LONG_REPLY_BYTES = 16 * 1024;

/** `gzip;q=0` is a refusal. */
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(?!\.\d*[1-9]))/i;

type Build = () => Buffer;
type Prepared = { body: Buffer | Build; gzipped?: Buffer; etag: string };

/** zlib returns a view of a larger block, which the cache would hold without counting it. */
function gzip(body: Buffer): Buffer {
  const view = gzipSync(body, { level: 3 });
  return Buffer.alloc(view.length, view);
}

/**
 * Sets the headers, and gives what the handler should return: nothing if the client's copy is good.
 * Fastify sends a Buffer as it is, so this stands in for whatever type the route declares.
 */
export function bodyFor<Declared>(reply: FastifyReply, prepared: Prepared): Declared {
  const { body, gzipped, etag } = prepared;
  const { headers } = reply.request;
  const isGzipped = gzipped !== undefined && ACCEPTS_GZIP.test(headers['accept-encoding'] ?? '');
  if (gzipped) reply.header('vary', 'Accept-Encoding');
  // A compressed reply has the weak form of the tag, whether it was compressed here or by a proxy.
  reply.header('etag', isGzipped ? `W/${etag}` : etag).header('cache-control', 'no-cache');
  if (headers['if-none-match']?.includes(etag)) {
    reply.code(304);
    return undefined as Declared;
  }
  reply.type('application/json; charset=utf-8');
  if (isGzipped) {
    reply.header('content-encoding', 'gzip');
    return gzipped as Declared;
  }
  return (Buffer.isBuffer(body) ? body : body()) as Declared;
}

/** Serialized replies, bounded in bytes, for as long as their snapshot is the current one. */
export class ReplyCache {
  private snapshot: Snapshot | undefined;
  private readonly replies = new LRUCache<string, Prepared>({
    maxSize: MAX_BYTES,
    sizeCalculation: ({ body, gzipped }) =>
      ENTRY_BYTES + (gzipped?.length ?? 0) + (Buffer.isBuffer(body) ? body.length : 0),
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
    const gzipped = body.length > LONG_REPLY_BYTES ? gzip(body) : undefined;
    const kept = gzipped && !isRecords ? content : body;
    if (snapshot === this.snapshot) this.replies.set(key, { body: kept, gzipped, etag }, { ttl });
    return { body, gzipped, etag };
  }

  forget(key: string): void {
    this.replies.delete(key);
  }
}
