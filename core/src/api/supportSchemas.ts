import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { createTextSchema } from './primitiveSchemas.ts';

export const supportRequestSchema = z.object({
  message: createTextSchema(1, LIMITS.supportMessageLength),
});
