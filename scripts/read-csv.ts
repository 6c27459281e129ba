import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

/** The rows of a data set whose header must name `columns`. */
export function readCsv<const Column extends string>(
  file: string,
  columns: readonly Column[],
): Record<Column, string>[] {
  const { data, meta } = Papa.parse<Record<Column, string>>(readFileSync(file, 'utf8'), {
    header: true,
    skipEmptyLines: true,
  });
  const missing = columns.filter((column) => !meta.fields?.includes(column));
  if (missing.length > 0) throw new Error(`${file} has no column ${missing.join(', ')}.`);
  return data;
}
