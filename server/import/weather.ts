import { dateOfDay } from '../../contract/days';
import { FORECAST_DAYS } from '../../contract/weather';
import { ZIPS } from '../geography';
import { zipCell } from './cells';
import { GhcnReader, isGhcnRow } from './ghcn';
import type { Change, Job } from './job';
import { readGridpoint } from './nws';
import { BadValue, quoted } from './report';
import { Sheet } from './sheet';
import { isStationLine, readStations } from './stations';
import { textChunks } from './text-stream';
import { WeatherBatch } from './weather-batch';

const COLUMNS = { required: ['zip', 'date', 'mean_temp_f', 'source'] };
const LINES_INSPECTED = 20;
const HOTTEST_F = 130;

function sourceCell(text: string) {
  const source = text.toLowerCase();
  if (source === 'observed' || source === 'forecast') return source;
  throw new BadValue(`${quoted(text)} is neither observed nor forecast.`);
}

async function readByZip(file: string, batch: WeatherBatch, job: Job): Promise<void> {
  const sheet = await Sheet.open(file, COLUMNS, job);
  const zipAt = sheet.column('zip', zipCell);
  const dayAt = sheet.days('date', job.lastDay + FORECAST_DAYS);
  const tempAt = sheet.numbers('mean_temp_f', 'fahrenheit', HOTTEST_F);
  const sourceAt = sheet.column('source', sourceCell);

  sheet.eachRow((row) => {
    const [zip, day, temp] = [zipAt(row), dayAt(row), tempAt(row)];
    if (temp === null) return job.report.count('Skipped, blank');
    const position = ZIPS.get(zip);
    if (!position) job.report.count('Rows for ZIPs not in the ZIP table, which serve no other ZIP');
    const other = batch.add({ place: zip, position, source: sourceAt(row) }, day, Number(temp));
    if (other !== undefined)
      throw new BadValue(`An earlier row gives ${other} for this ZIP and day.`);
  });
}

async function formatOf(file: string, { report }: Job) {
  for await (const start of textChunks(file, report)) {
    if (/^\s*[{[]/.test(start)) return 'nws';
    const lines = start.split('\n', LINES_INSPECTED);
    if (lines.some(isGhcnRow)) return 'ghcn';
    if (lines.some(isStationLine)) report.stop(file, 'Give a station list with --stations.');
    break;
  }
  return 'by-zip';
}

function whyEmpty({ span }: WeatherBatch, { report }: Job): string {
  const details = report.details();
  if (details.length === 0) return 'No temperatures were found.';
  const kept = `The server keeps days from ${dateOfDay(span.first)} to ${dateOfDay(span.last)}.`;
  return ['No day can be used.', ...details, kept].join('\n  ');
}

/** Each file may be a table by ZIP, GHCN-Daily or an NWS forecast; its content tells which. */
export async function readWeather(job: Job): Promise<Change> {
  const { report, stationsFile } = job;
  const batch = new WeatherBatch(job);
  const ghcn = stationsFile && new GhcnReader(await readStations(stationsFile, report), batch, job);

  for (const file of job.files) {
    const format = await formatOf(file, job);
    if (format === 'nws') await readGridpoint(file, batch, job);
    else if (format === 'by-zip') await readByZip(file, batch, job);
    else if (ghcn) await ghcn.read(file);
    else report.stop(file, 'GHCN-Daily rows hold no positions. Add --stations ghcnd-stations.txt.');
  }
  if (ghcn) ghcn.finish();
  report.stopIfProblems();
  if (batch.isEmpty()) report.stop(job.files.join(', '), whyEmpty(batch, job));
  return batch.change();
}
