/** Even at the longest notes, this many records stay under the 2 MB that Android reads at once. */
const CHUNK_RECORDS = 150;

/** A run of records stored under one key. A chunk is written once and never changed. */
export type Chunk = { key: string; records: readonly object[] };

/**
 * Splits records into chunks, keeping each earlier chunk whose records still stand together, so
 * that a save writes about the same amount however long the log is.
 */
export function rechunk(
  records: readonly object[],
  earlier: readonly Chunk[],
  newKey: () => string,
): Chunk[] {
  const startingWith = new Map(earlier.map((chunk) => [chunk.records[0], chunk]));
  const chunks: Chunk[] = [];
  let loose: object[] = [];

  const packLoose = () => {
    const last = chunks.at(-1);
    if (last && loose.length > 0 && last.records.length + loose.length <= CHUNK_RECORDS) {
      loose = [...last.records, ...loose];
      chunks.pop();
    }
    for (let at = 0; at < loose.length; at += CHUNK_RECORDS) {
      chunks.push({ key: newKey(), records: loose.slice(at, at + CHUNK_RECORDS) });
    }
    loose = [];
  };

  for (let at = 0; at < records.length;) {
    const record = records[at] as object;
    const chunk = startingWith.get(record);
    if (chunk?.records.every((kept, offset) => kept === records[at + offset])) {
      packLoose();
      chunks.push(chunk);
      at += chunk.records.length;
    } else {
      loose.push(record);
      at += 1;
    }
  }
  packLoose();
  return chunks;
}
