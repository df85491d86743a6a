import {
  type ImportHeader,
  importHeaderSchema,
  importRowSchema,
} from '@tallygrove/core/api/csvSchemas';
import type { CsvRow } from '@tallygrove/core/csv/csvImportTypes';
import { getUnassignedMinor } from '@tallygrove/core/csv/getUnassignedMinor';
import { DomainError } from '@tallygrove/core/errors';
import { LIMITS } from '@tallygrove/core/limits';
import { sumBy } from '@tallygrove/core/money/sumBy';
import type { z } from 'zod';
import { getBatchRowCount, pauseBetweenBatches } from '../bulk/batching.ts';

/** Bounds one JSON.parse call. It is above the size of the longest valid header or row. */
const MAX_LINE_BYTES = 40_000;

export interface GroupImport {
  header: ImportHeader;
  rows: CsvRow[];
}

interface Line {
  lineNumber: number;
  bytes: Buffer;
}

function createLineError({ lineNumber }: Line, reason: string): DomainError {
  return new DomainError('import_invalid', `line ${lineNumber}: ${reason}`, { lineNumber });
}

function* splitLines(body: Buffer): Generator<Line, undefined> {
  let startIndex = 0;
  for (let lineNumber = 1; startIndex < body.length; lineNumber += 1) {
    const newlineIndex = body.indexOf('\n', startIndex);
    const endIndex = newlineIndex < 0 ? body.length : newlineIndex;
    yield { lineNumber, bytes: body.subarray(startIndex, endIndex) };
    startIndex = endIndex + 1;
  }
}

function parseJson(line: Line): unknown {
  if (line.bytes.length > MAX_LINE_BYTES) {
    throw createLineError(line, `must not exceed ${MAX_LINE_BYTES} bytes`);
  }
  try {
    return JSON.parse(line.bytes.toString());
  } catch {
    throw createLineError(line, 'must be valid JSON');
  }
}

function parseLine<Value>(line: Line, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(parseJson(line));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw createLineError(line, `${issue?.path.join('.')} ${issue?.message}`.trim());
}

function parseRow(line: Line, memberCount: number): CsvRow {
  const row = parseLine(line, importRowSchema);
  const { amountMinor, netAmountsMinor } = row;
  if (amountMinor === 0) throw createLineError(line, 'amountMinor must not be 0');
  if (netAmountsMinor.length !== memberCount) {
    throw createLineError(line, `netAmountsMinor must have ${memberCount} items`);
  }
  if (sumBy(netAmountsMinor, (netMinor) => netMinor) !== 0) {
    throw createLineError(line, 'netAmountsMinor must sum to 0');
  }
  if (getUnassignedMinor(row) < 0) {
    throw createLineError(line, `netAmountsMinor must not exceed amountMinor (${amountMinor})`);
  }
  return row;
}

/** Parses newline-delimited JSON, which unlike one JSON document lets other requests run meanwhile. */
export async function parseImportBody(body: Buffer): Promise<GroupImport> {
  const lines = splitLines(body);
  const headerLine = lines.next().value;
  if (!headerLine) throw new DomainError('import_invalid', 'body must not be empty');
  const header = parseLine(headerLine, importHeaderSchema);
  const memberCount = header.memberNames.length;

  const rows: CsvRow[] = [];
  for (const line of lines) {
    if (rows.length === LIMITS.csvImportRowCount) {
      throw createLineError(line, `an import must not exceed ${LIMITS.csvImportRowCount} rows`);
    }
    rows.push(parseRow(line, memberCount));
    if (rows.length % getBatchRowCount(memberCount) === 0) await pauseBetweenBatches();
  }
  if (rows.length === 0) throw new DomainError('import_invalid', 'body must have at least 1 row');
  return { header, rows };
}
