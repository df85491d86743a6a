import type { DailyRates } from '@tallygrove/backend/fx/dailyRates';
import type { MailMessage } from '@tallygrove/backend/mail/mailer';
import type { DeviceToken, PushEvent } from '@tallygrove/backend/push/pushSender';
import type { User } from '@tallygrove/core/api/userSchemas';

export interface TestAccountOptions extends Partial<Omit<User, 'id' | 'hasPassword'>> {
  password?: string;
}

/**
 * Arranges and inspects server state that the API does not expose. Arguments and results are JSON,
 * so that the app's tests can call it in another process.
 */
export interface TestControl {
  createAccount(
    options: TestAccountOptions,
  ): Promise<{ apiUrl: string; user: User; token: string }>;
  /** Makes a user a member without an invitation, and returns their person id. */
  addMember(groupId: string, inviterUserId: string, userId: string): Promise<string>;
  saveFxRates(days: DailyRates[]): Promise<number>;
  listMail(email: string): Promise<MailMessage[]>;
  listPushEvents(userId: string): Promise<PushEvent[]>;
  listDeviceTokens(userId: string): Promise<DeviceToken[]>;
}

export type AccountControl = Pick<TestControl, 'createAccount' | 'addMember'>;

export async function readSignInCode(control: TestControl, email: string): Promise<string> {
  const code = (await control.listMail(email))
    .flatMap(({ subject }) => /\d{6}/.exec(subject) ?? [])
    .at(-1);
  if (!code) throw new Error(`no sign-in code was sent to ${email}`);
  return code;
}
