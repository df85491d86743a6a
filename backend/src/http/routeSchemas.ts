import { emptyResponseSchema } from '@tallygrove/core/api/primitiveSchemas';
import { mutationHeadersSchema, mutationResponseSchema } from '@tallygrove/core/api/syncSchemas';

export const EMPTY_RESPONSE = { 200: emptyResponseSchema };

/** The header and response of a route that calls `runMutation`. */
export const MUTATION_SCHEMA = {
  headers: mutationHeadersSchema,
  response: { 200: mutationResponseSchema },
};
