import { openPool } from '@tallygrove/backend/db/database';
import type { Services, Settings } from '@tallygrove/backend/dependencies';
import { createDirectoryFileStore } from '@tallygrove/backend/images/fileStore';
import { createTesseractScanner } from '@tallygrove/backend/scanning/createTesseractScanner';
import { type RunningServer, startServer } from '@tallygrove/backend/startServer';
import type { Logger } from 'pino';
import { createRecordingMailer, type RecordingMailer } from '../fakes/createRecordingMailer.ts';
import {
  createRecordingPushSender,
  type RecordingPushSender,
} from '../fakes/createRecordingPushSender.ts';
import { fakePurchaseVerifier } from '../fakes/fakePurchaseVerifier.ts';
import { startFakeCheckout } from '../fakes/startFakeCheckout.ts';

export interface DevServerOptions {
  host: string;
  port: number;
  databaseUrl: string;
  fileDirectory: string;
  logger: Logger;
  printMail?: (text: string) => void;
  settings?: Partial<Settings>;
  services?: Partial<Services>;
}

export interface DevServer extends RunningServer {
  databaseUrl: string;
  mailer: RecordingMailer;
  pushSender: RecordingPushSender;
}

/** Starts the real backend with fakes for mail, push, the checkout and the app stores. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { host, port, databaseUrl, logger, printMail = () => {} } = options;
  const url = `http://127.0.0.1:${port}`;
  const pool = await openPool(databaseUrl, logger);
  const mailer = createRecordingMailer(printMail);
  const pushSender = createRecordingPushSender();
  const checkout = await startFakeCheckout({ host, apiUrl: url });

  const server = await startServer({
    host,
    port,
    pool,
    logger,
    settings: {
      publicUrl: url,
      supportEmail: 'support@tallygrove.example',
      privacyUrl: 'https://tallygrove.example/privacy',
      termsUrl: 'https://tallygrove.example/terms',
      ...options.settings,
    },
    services: {
      mailer,
      pushSender,
      fileStore: createDirectoryFileStore(options.fileDirectory),
      receiptScanner: createTesseractScanner({ concurrency: 1, timeoutMs: 45_000 }),
      paymentProvider: checkout.paymentProvider,
      purchaseVerifier: fakePurchaseVerifier,
      ...options.services,
    },
  });

  async function close(): Promise<void> {
    await checkout.close();
    await server.close();
  }

  return { ...server, url, databaseUrl, mailer, pushSender, close };
}
