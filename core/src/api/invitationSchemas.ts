import { z } from 'zod';
import { INVITE_CODE_PATTERN } from '../groups/inviteCode.ts';
import { groupSchema, personSchema } from './groupSchemas.ts';
import { emailSchema, idSchema } from './primitiveSchemas.ts';

const codeSchema = z.string().regex(INVITE_CODE_PATTERN);

export const inviteCodeRequestSchema = z.object({
  personId: idSchema
    .nullable()
    .default(null)
    .describe("Selects this placeholder's one-time code. Null selects the group's code."),
});

export const inviteCodeSchema = z.object({ code: codeSchema, url: z.string() });
export type InviteCode = z.infer<typeof inviteCodeSchema>;

export const joinPreviewRequestSchema = z.object({ code: codeSchema });

const joinCandidateSchema = personSchema.pick({ id: true, contactId: true, name: true });
export type JoinCandidate = z.infer<typeof joinCandidateSchema>;

export const joinPreviewSchema = groupSchema.pick({ type: true, isPrivatePair: true }).extend({
  groupId: idSchema,
  title: z.string().describe("The group's name, or the friend's name for a private pair."),
  memberCount: z.int(),
  isMember: z.boolean(),
  assignedPerson: joinCandidateSchema
    .nullable()
    .describe("The caller's earlier person, or else the person of a one-time code."),
  placeholders: z.array(joinCandidateSchema).describe('The choices when no person is assigned.'),
});
export type JoinPreview = z.infer<typeof joinPreviewSchema>;

export const joinRequestSchema = joinPreviewRequestSchema.extend({
  personId: idSchema
    .nullable()
    .default(null)
    .describe(
      'The placeholder to claim, or null to join as someone new. An assigned person overrides it.',
    ),
});
export type JoinRequest = z.infer<typeof joinRequestSchema>;

export const joinResponseSchema = z.object({ groupId: idSchema });
export type JoinResponse = z.infer<typeof joinResponseSchema>;

export const invitationRequestSchema = z.object({ email: emailSchema });

export const transferCreatorRoleRequestSchema = z.object({ personId: idSchema });

export const inviteStatusSchema = z.object({
  claimedPersonIds: z.array(idSchema).describe('People whose claim can be undone.'),
  unsentPersonIds: z
    .array(idSchema)
    .describe('Placeholders whose invitation was not sent because of the rate limit.'),
});
export type InviteStatus = z.infer<typeof inviteStatusSchema>;
