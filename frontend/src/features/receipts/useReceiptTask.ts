import type { ReceiptScan } from '@tallygrove/core/api/scanSchemas';
import { isFinalStatus } from '@tallygrove/core/sync/mutations';
import { useEffect, useRef, useState } from 'react';
import { ApiError } from '../../api/errors';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { type PhotoSource, pickPhoto } from '../../platform/photoPicker';
import { useSession } from '../../session/SessionContext';
import { requestScan, uploadReceipt } from './receiptRequests';

export interface ReceiptTask {
  step: 'preparing' | 'uploading' | 'scanning';
  /** The local photo, during the upload. */
  photoUri?: string;
  uploadedFraction?: number;
  /** `retry` is absent when repeating the step would fail again. */
  failure?: { message: string; retry?: () => void };
}

interface ReceiptTaskOptions {
  currency: string;
  onUpload: (receiptUrl: string) => void;
  onScan: (scan: ReceiptScan, scanCurrency: string) => void;
}

interface ReceiptTaskControls {
  /** The running or failed step. */
  task: ReceiptTask | null;
  attachPhoto: (source: PhotoSource, shouldScan: boolean) => Promise<void>;
  scanPhoto: (receiptUrl: string) => Promise<void>;
  cancelTask: () => void;
}

/** Picks, uploads and scans a receipt. A retry repeats only the step that failed. */
export function useReceiptTask(options: ReceiptTaskOptions): ReceiptTaskControls {
  const { api } = useSession();
  const [task, setTask] = useState<ReceiptTask | null>(null);
  const controllerRef = useRef<AbortController>(null);
  // The user keeps editing the form while a step runs, so results go to the latest callbacks.
  const optionsRef = useRef(options);
  useEffect(() => {
    optionsRef.current = options;
  });
  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Returns null when the step fails or is cancelled. */
  async function runStep<Result>(
    newTask: ReceiptTask,
    runOperation: (signal: AbortSignal) => Promise<Result>,
    retry?: () => void,
  ): Promise<Result | null> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setTask(newTask);
    try {
      const result = await runOperation(signal);
      if (signal.aborted) return null;
      setTask(null);
      return result;
    } catch (error) {
      if (signal.aborted) return null;
      const isFinal = error instanceof ApiError && isFinalStatus(error.status);
      const failure = { message: getErrorMessage(error), retry: isFinal ? undefined : retry };
      setTask({ ...newTask, failure });
      return null;
    }
  }

  function setUploadedFraction(uploadedFraction: number): void {
    setTask((currentTask) => currentTask && { ...currentTask, uploadedFraction });
  }

  async function scanPhoto(receiptUrl: string): Promise<void> {
    const { currency } = optionsRef.current;
    const scan = await runStep(
      { step: 'scanning' },
      (signal) => requestScan(api, { receiptUrl, currency }, signal),
      () => scanPhoto(receiptUrl),
    );
    if (scan) optionsRef.current.onScan(scan, currency);
  }

  async function uploadPhoto(photoUri: string, shouldScan: boolean): Promise<void> {
    const receipt = await runStep(
      { step: 'uploading', photoUri },
      (signal) => uploadReceipt(api, photoUri, signal, setUploadedFraction),
      () => uploadPhoto(photoUri, shouldScan),
    );
    if (!receipt) return;
    optionsRef.current.onUpload(receipt.receiptUrl);
    if (shouldScan) await scanPhoto(receipt.receiptUrl);
  }

  async function attachPhoto(source: PhotoSource, shouldScan: boolean): Promise<void> {
    const photoUri = await runStep({ step: 'preparing' }, () => pickPhoto(source, 'receipt'));
    if (photoUri) await uploadPhoto(photoUri, shouldScan);
  }

  function cancelTask(): void {
    controllerRef.current?.abort();
    setTask(null);
  }

  return { task, attachPhoto, scanPhoto, cancelTask };
}
