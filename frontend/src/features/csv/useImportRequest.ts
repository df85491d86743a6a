import type { ImportHeader } from '@tallygrove/core/api/csvSchemas';
import type { CsvRow } from '@tallygrove/core/csv/csvImportTypes';
import { formatImportBody, IMPORT_CONTENT_TYPE } from '@tallygrove/core/csv/formatImportBody';
import { isFinalStatus } from '@tallygrove/core/sync/mutations';
import { useState } from 'react';
import { ApiError } from '../../api/errors';
import { yieldToEventLoop } from '../../platform/yieldToEventLoop';
import { useServices, useSession } from '../../session/SessionContext';

const IMPORT_TIMEOUT_MS = 5 * 60_000;

export const IMPORT_STAGES = ['uploading', 'saving', 'syncing'] as const;

export interface ImportProgress {
  stage: (typeof IMPORT_STAGES)[number];
  uploadedFraction: number;
}

interface ImportRequest {
  /** Null unless an import is running. */
  progress: ImportProgress | null;
  /** Resolves with the new group's id, after a sync was attempted. */
  sendImport(header: Omit<ImportHeader, 'groupId'>, rows: CsvRow[]): Promise<string>;
}

/** Every attempt has the same ids, so a retry after a lost response creates no second group. */
export function useImportRequest(): ImportRequest {
  const { api, engine } = useSession();
  const { generateId } = useServices();
  const [groupId] = useState(generateId);
  const [mutationId, setMutationId] = useState(generateId);
  const [progress, setProgress] = useState<ImportProgress | null>(null);

  function reportUpload(uploadedFraction: number): void {
    const stage = uploadedFraction < 1 ? 'uploading' : 'saving';
    // axios throttles progress events, so one can arrive after the request has ended.
    setProgress((current) =>
      current?.stage === 'uploading' ? { stage, uploadedFraction } : current,
    );
  }

  const sendImport: ImportRequest['sendImport'] = async (header, rows) => {
    setProgress({ stage: 'uploading', uploadedFraction: 0 });
    await yieldToEventLoop();
    try {
      await api.request({
        method: 'POST',
        url: '/imports',
        headers: { 'Content-Type': IMPORT_CONTENT_TYPE, 'Idempotency-Key': mutationId },
        data: formatImportBody({ ...header, groupId }, rows),
        timeout: IMPORT_TIMEOUT_MS,
        onUploadProgress: (event) => reportUpload(event.progress ?? 0),
      });
      setProgress({ stage: 'syncing', uploadedFraction: 1 });
      await engine.sync();
      return groupId;
    } catch (error) {
      // The server would answer the same mutationId with the stored refusal.
      if (error instanceof ApiError && isFinalStatus(error.status)) setMutationId(generateId());
      throw error;
    } finally {
      setProgress(null);
    }
  };

  return { progress, sendImport };
}
