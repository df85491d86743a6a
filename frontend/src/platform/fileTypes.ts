/** Android and the web identify a file's type by MIME type, and iOS by UTI. */
interface FileType {
  mimeType: string;
  UTI: string;
}

export const CSV_FILE_TYPE: FileType = {
  mimeType: 'text/csv',
  UTI: 'public.comma-separated-values-text',
};
export const JSON_FILE_TYPE: FileType = { mimeType: 'application/json', UTI: 'public.json' };

export interface GeneratedFile {
  name: string;
  type: FileType;
  chunks: Iterable<string>;
}

export interface RemoteFile {
  name: string;
  type: FileType;
  url: string;
  headers: Record<string, string>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}
