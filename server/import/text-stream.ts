import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

import type { Report } from './report';
import { whyUnreadable } from './text-file';

const GZIP_MAGIC = 0x1f8b;

async function inspect(file: string) {
  const handle = await open(file);
  try {
    const { buffer } = await handle.read(Buffer.alloc(2), 0, 2, 0);
    return { isGzip: buffer.readUInt16BE() === GZIP_MAGIC, size: (await handle.stat()).size };
  } finally {
    await handle.close();
  }
}

/** A file's text piece by piece, gunzipped if need be, with progress. */
export async function* textChunks(file: string, report: Report): AsyncGenerator<string> {
  try {
    const { isGzip, size } = await inspect(file);
    const raw = createReadStream(file);
    // The pipeline's error also reaches the loop below, through the stream that it destroys.
    const bytes: Readable = isGzip
      ? pipeline(raw, createGunzip({ chunkSize: 2 ** 16 }), () => {})
      : raw;
    for await (const chunk of bytes.setEncoding('utf8')) {
      yield chunk;
      report.progress(file, raw.bytesRead / size);
    }
  } catch (error) {
    report.stop(file, whyUnreadable(error));
  }
}
