import { readFileSync, writeFileSync } from 'node:fs';
import Papa from 'papaparse';

export function readCsv<Row>(path: string, options: { header: boolean } = { header: true }): Row[] {
  const { data, errors } = Papa.parse<Row>(readFileSync(path, 'utf8'), {
    ...options,
    delimiter: ',',
    skipEmptyLines: true,
  });
  if (errors.length > 0) throw new Error(`${path}: ${JSON.stringify(errors[0])}`);
  return data;
}

export function writeCsv(path: string, rows: object[]): void {
  writeFileSync(path, `${Papa.unparse(rows, { newline: '\n' })}\n`);
}

export function splitList(cell: string): string[] {
  return cell.split('|').filter(Boolean);
}
