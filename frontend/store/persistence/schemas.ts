// The stored form of each slice. A slice's keys that are absent here stay in memory.
import * as z from 'zod/mini';

const nullableString = z.nullable(z.string());
const stringArray = z.array(z.string());

const completionFields = { id: z.string(), card_id: z.string(), checked_at: z.string(), undone: z.boolean() };

const entrySchema = z.object({
  id: z.string(),
  date: z.string(),
  start_time: nullableString,
  started_at: nullableString,
  created_at: z.string(),
  reward_earned_at: nullableString,
  completions: z.array(z.object(completionFields)),
  snapshot: z.object({
    title: z.string(),
    reward: z.object({ text: z.string(), symbol_id: nullableString, image_id: nullableString }),
    cards: z.array(z.object({ id: z.string(), text: z.string(), symbol_id: z.string(), image_id: nullableString })),
  }),
});

const learnerSettingsSchema = z.object({
  id: z.string(),
  nickname: z.string(),
  avatar: z.string(),
  time_zone: z.string(),
  has_pin: z.boolean(),
  tts_enabled: z.boolean(),
  tts_rate: z.number(),
  sound_enabled: z.boolean(),
  haptics_enabled: z.boolean(),
});

const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  display_name: z.string(),
  is_email_verified: z.boolean(),
  has_password: z.boolean(),
  created_at: z.string(),
});

export const storedSchemas = {
  session: z.object({
    account: z.nullable(accountSchema),
    requiresSecurityReview: z.boolean(),
    linkedLearnerId: nullableString,
    lockedLearnerId: nullableString,
    cachedLearnerIds: stringArray,
  }),
  credentials: z.object({ token: nullableString, pinHashByLearnerId: z.record(z.string(), z.string()) }),
  schedules: z.object({
    byLearnerId: z.record(
      z.string(),
      z.object({
        cursor: z.string(),
        learner: learnerSettingsSchema,
        windowEnd: z.string(),
        entries: z.array(entrySchema),
      }),
    ),
  }),
  completionQueue: z.object({
    items: z.array(
      z.object({ ...completionFields, scheduled_id: z.string(), heldUntil: z.number(), ownerId: z.string() }),
    ),
  }),
  learnerActivity: z.object({
    manualStarts: z.array(z.object({ entryId: z.string(), startedAt: z.number() })),
    dismissedRewardIds: stringArray,
  }),
  pinLockout: z.object({ failedAttemptCount: z.number(), remainingLockoutMs: z.number() }),
  formDrafts: z.object({ valuesByKey: z.record(z.string(), z.unknown()) }),
  offline: z.object({ responses: z.array(z.object({ requestKey: z.string(), json: z.string() })) }),
  notifications: z.object({ handledIds: stringArray }),
  preferences: z.object({ areAlertsEnabled: z.nullable(z.boolean()) }),
};

export type StoredSliceName = keyof typeof storedSchemas;
