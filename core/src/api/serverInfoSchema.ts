import { z } from 'zod';

/** The operator's public settings. */
export const serverInfoSchema = z.object({
  publicUrl: z.string(),
  privacyUrl: z.string().nullable(),
  termsUrl: z.string().nullable(),
  hasOnlinePayments: z.boolean(),
  hasPushNotifications: z.boolean(),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;
