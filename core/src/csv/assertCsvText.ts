import { LIMITS } from '../limits.ts';
import { CsvParseError } from './CsvParseError.ts';

/** ZIP (which includes XLSX, ODS and Numbers), PDF, RTF and XML. */
const OTHER_FORMAT_SIGNATURES = ['PK\u0003\u0004', '%PDF-', '{\\rtf', '<?xml'];
/** Decoding UTF-16 or a legacy code page as UTF-8 produces these. */
const DECODING_ARTIFACT = /[\0\uFFFD]/;
const MAX_BYTES_PER_CODE_UNIT = 3;

function exceedsByteLimit(text: string): boolean {
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= LIMITS.csvImportBytes) return false;
  let byteCount = text.length;
  for (let index = 0; index < text.length && byteCount <= LIMITS.csvImportBytes; index += 1) {
    const codeUnit = text.charCodeAt(index);
    const isSurrogate = codeUnit >= 0xd800 && codeUnit <= 0xdfff;
    if (codeUnit >= 0x80) byteCount += codeUnit < 0x800 || isSurrogate ? 1 : 2;
  }
  return byteCount > LIMITS.csvImportBytes;
}

/** Throws a CsvParseError unless `text` can be a UTF-8 text file within the size limit. */
export function assertCsvText(text: string): void {
  if (exceedsByteLimit(text)) throw new CsvParseError('file_too_large', 1);
  if (text.trim() === '') throw new CsvParseError('file_empty', 1);
  if (OTHER_FORMAT_SIGNATURES.some((signature) => text.startsWith(signature))) {
    throw new CsvParseError('file_not_csv', 1);
  }
  const artifactIndex = text.search(DECODING_ARTIFACT);
  if (artifactIndex >= 0) {
    throw new CsvParseError('encoding_not_utf8', text.slice(0, artifactIndex).split('\n').length);
  }
}
