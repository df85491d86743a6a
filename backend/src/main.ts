import { readConfig } from './config.ts';
import { createLogger } from './createLogger.ts';
import { openPool } from './db/database.ts';
import { createDirectoryFileStore } from './images/fileStore.ts';
import { createSmtpMailer } from './mail/mailer.ts';
import { WEB_BUILD_DIRECTORY } from './paths.ts';
import { runCommand } from './runCommand.ts';
import { createTesseractScanner } from './scanning/createTesseractScanner.ts';
import { startServer } from './startServer.ts';

await runCommand(async () => {
  const config = readConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const server = await startServer({
    host: config.HOST,
    port: config.PORT,
    pool: await openPool(config.DATABASE_URL, logger),
    logger,
    settings: {
      publicUrl: config.PUBLIC_URL,
      supportEmail: config.SUPPORT_EMAIL,
      privacyUrl: config.PRIVACY_URL,
      termsUrl: config.TERMS_URL,
      webDirectory: WEB_BUILD_DIRECTORY,
    },
    services: {
      mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
      fileStore: createDirectoryFileStore(config.FILE_DIRECTORY),
      receiptScanner: createTesseractScanner({ concurrency: 1, timeoutMs: 45_000 }),
      pushSender: null,
      paymentProvider: null,
      purchaseVerifier: null,
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.close);
});
