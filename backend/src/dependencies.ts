import type pg from 'pg';
import type { Logger } from 'pino';
import type { AppLinks } from './appLinks/readAppLinks.ts';
import type { PurchaseVerifier } from './billing/purchaseVerifier.ts';
import type { Database } from './db/database.ts';
import type { FileStore } from './images/fileStore.ts';
import type { ChangeHub } from './live/changeHub.ts';
import type { Mailer } from './mail/mailer.ts';
import type { PaymentProvider } from './payments/paymentProvider.ts';
import type { PushSender } from './push/pushSender.ts';
import type { ReceiptScanner } from './scanning/receiptScanner.ts';

export interface Settings {
  /** Origin of the web app, used in links and as the only origin allowed to send the cookie. */
  publicUrl: string;
  supportEmail: string;
  privacyUrl?: string;
  termsUrl?: string;
  appLinks?: AppLinks;
  fxFeedUrl?: string;
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies?: string;
  /** Per IP address and instance. Without it there is no such limit. */
  authRequestsPerMinute?: number;
  /** Without it there is no /metrics route. */
  metricsToken?: string;
  /** The web build to serve. Without it the server is an API only. */
  webDirectory?: string;
}

/** Everything that reaches outside the process. A null service is not configured. */
export interface Services {
  mailer: Mailer;
  fileStore: FileStore;
  receiptScanner: ReceiptScanner;
  pushSender: PushSender | null;
  paymentProvider: PaymentProvider | null;
  purchaseVerifier: PurchaseVerifier | null;
}

export interface Dependencies extends Services {
  settings: Settings;
  logger: Logger;
  pool: pg.Pool;
  db: Database;
  changeHub: ChangeHub;
}
