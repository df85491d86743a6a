import { z } from 'zod';
import { createTextSchema } from './primitiveSchemas.ts';

const MAX_TOKEN_LENGTH = 512;

export const registerDeviceRequestSchema = z.object({
  token: createTextSchema(1, MAX_TOKEN_LENGTH).describe("The operating system's push token."),
  platform: z.enum(['ios', 'android']),
});
export type RegisterDeviceRequest = z.infer<typeof registerDeviceRequestSchema>;
