import { readAppLinks } from './appLinks/readAppLinks.ts';
import { readPurchaseVerifier } from './billing/readPurchaseVerifier.ts';
import { readConfig } from './config.ts';
import { createLogger } from './createLogger.ts';
import { createDatabase, openPool } from './db/database.ts';
import { createDirectoryFileStore } from './images/fileStore.ts';
import { createSmtpMailer } from './mail/mailer.ts';
import { WEB_BUILD_DIRECTORY } from './paths.ts';
import { readPaymentProvider } from './payments/readPaymentProvider.ts';
import { readPushSender } from './push/readPushSender.ts';
import { runCommand } from './runCommand.ts';
import { createTesseractScanner } from './scanning/createTesseractScanner.ts';
import { startServer } from './startServer.ts';

const SCAN_TIMEOUT_MS = 45_000;

await runCommand(async () => {
  const config = readConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const pool = await openPool(config.DATABASE_URL, logger);
  const server = await startServer({
    host: config.HOST,
    port: config.PORT,
    pool,
    logger,
    settings: {
      publicUrl: config.PUBLIC_URL,
      supportEmail: config.SUPPORT_EMAIL,
      privacyUrl: config.PRIVACY_URL,
      termsUrl: config.TERMS_URL,
      appLinks: readAppLinks(process.env),
      fxFeedUrl: config.FX_FEED_URL,
      trustedProxies: config.TRUSTED_PROXIES,
      authRequestsPerMinute: config.AUTH_REQUESTS_PER_MINUTE,
      metricsToken: config.METRICS_TOKEN,
      webDirectory: WEB_BUILD_DIRECTORY,
    },
    services: {
      mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
      fileStore: createDirectoryFileStore(config.FILE_DIRECTORY),
      receiptScanner: createTesseractScanner({
        concurrency: config.SCAN_CONCURRENCY,
        timeoutMs: SCAN_TIMEOUT_MS,
      }),
      pushSender: readPushSender(process.env, createDatabase(pool)),
      paymentProvider: readPaymentProvider(process.env),
      purchaseVerifier: readPurchaseVerifier(process.env),
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.close);
  logger.info('server started');
});
