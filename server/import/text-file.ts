import { readFile, stat } from 'node:fs/promises';

import type { Report } from './report';

const MAX_MEGABYTES = 50;

export const whyUnreadable = (error: unknown): string =>
  ({
    ENOENT: 'There is no such file.',
    EISDIR: 'This is a folder, not a file.',
    EACCES: 'You may not read this file.',
    ERR_ENCODING_INVALID_ENCODED_DATA: 'This is not UTF-8 text. Save it as "CSV UTF-8" first.',
    Z_BUF_ERROR: 'The gzip data ends early. Download the file again.',
    Z_DATA_ERROR: 'The gzip data is damaged. Download the file again.',
  })[String((error as { code?: unknown }).code)] ?? String((error as Error).message);

/** A whole file as text, or the end of the import. */
export async function readText(file: string, report: Report): Promise<string> {
  try {
    if ((await stat(file)).size > MAX_MEGABYTES * 2 ** 20) {
      throw new Error(`The file is over ${MAX_MEGABYTES} MB. Split it into several.`);
    }
    return new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file));
  } catch (error) {
    return report.stop(file, whyUnreadable(error));
  }
}
