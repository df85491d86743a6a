import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { createWorker, OEM, PSM, type Line } from 'tesseract.js';

/** Recognizes text on one worker thread. */
export interface OcrEngine {
  recognizeLines(png: Buffer): Promise<Line[]>;
  /** Stops the thread, even during a recognition, whose promise then never settles. */
  terminate(): Promise<void>;
}

const LANGUAGE_DATA_MODULE = '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz';

export async function createOcrEngine(): Promise<OcrEngine> {
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: dirname(createRequire(import.meta.url).resolve(LANGUAGE_DATA_MODULE)),
    cacheMethod: 'none',
    // A failed job rejects its own promise. Without a handler it is also an uncaught exception.
    errorHandler: () => undefined,
  });
  await worker.setParameters({
    // Column detection would separate the amounts from their labels.
    tessedit_pageseg_mode: PSM.SINGLE_BLOCK,
    user_defined_dpi: '300',
    tessedit_do_invert: '0',
    // A path in the worker's virtual file system; it keeps Tesseract's diagnostics off stderr.
    debug_file: '/dev/null',
  });

  let isTerminated = false;
  return {
    async recognizeLines(png): Promise<Line[]> {
      // tesseract.js turns a job for a terminated worker into an unhandled rejection.
      if (isTerminated) throw new Error('the OCR engine is terminated');
      const { data } = await worker.recognize(png, {}, { text: false, blocks: true });
      return (data.blocks ?? [])
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines);
    },
    async terminate(): Promise<void> {
      isTerminated = true;
      await worker.terminate();
    },
  };
}
