import { createHash } from 'node:crypto';

import type {
  Account,
  Card,
  Completion,
  Learner,
  LearnerSummary,
  LinkedDevice,
  Member,
  Routine,
  ScheduleEntry,
  Session,
  Snapshot,
  Sync,
} from '@/services/api/generated';

/** Every test starts at this time, a Tuesday. */
export const NOW = '2027-01-12T07:12:00.000Z';
export const TODAY = '2027-01-12';
export const LEARNER_ID = 'learner-1';
export const PIN = '2468';
export const PIN_HASH = `sha256$salt$${createHash('sha256').update(`salt${PIN}`).digest('hex')}`;

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: 'account-1',
    email: 'sam@example.test',
    display_name: 'Sam',
    is_email_verified: true,
    has_password: true,
    created_at: '2026-12-01T00:00:00Z',
    ...overrides,
  };
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  return { token: 'account-token', account: buildAccount(), requires_security_review: false, ...overrides };
}

export function buildLearner(overrides: Partial<Learner> = {}): Learner {
  return {
    id: LEARNER_ID,
    nickname: 'Bean',
    avatar: 'fox',
    time_zone: 'UTC',
    has_pin: true,
    tts_enabled: true,
    tts_rate: 1,
    sound_enabled: true,
    haptics_enabled: true,
    role: 'owner',
    device: null,
    ...overrides,
  };
}

export function buildLearnerSummary(overrides: Partial<LearnerSummary> = {}): LearnerSummary {
  return { ...buildLearner(), routine_count: 0, done_count: 0, total_count: 0, current_card_text: null, ...overrides };
}

/** Builds cards with the IDs `card-1`, `card-2` and so on. */
export function buildCards(
  texts = ['Turn on the water', 'Wash your face', 'Dry your face'],
  overrides: Partial<Card> = {},
): Card[] {
  return texts.map((text, index) => ({
    id: `card-${index + 1}`,
    text,
    symbol_id: 'wash-face',
    image_id: null,
    source: 'ai',
    status: 'approved',
    ...overrides,
  }));
}

export function buildSnapshot(overrides: Partial<Snapshot> = {}): Snapshot {
  return {
    title: 'Good morning',
    reward: { text: 'Play ball outside', symbol_id: 'soccer-ball', image_id: null },
    cards: buildCards(),
    ...overrides,
  };
}

export function buildRoutine(overrides: Partial<Routine> = {}): Routine {
  return {
    ...buildSnapshot(),
    id: 'routine-1',
    learner_id: LEARNER_ID,
    situation_text: 'wash face',
    status: 'approved',
    is_waiting_for_review: false,
    is_archived: false,
    version: 1,
    approved_at: NOW,
    updated_at: NOW,
    cards: buildCards(),
    ...overrides,
  };
}

export function buildCompletion(cardId: string, overrides: Partial<Completion> = {}): Completion {
  return { id: `completion-of-${cardId}`, card_id: cardId, checked_at: NOW, undone: false, ...overrides };
}

/** The result serves as a SyncEntry too. */
export function buildEntry(overrides: Partial<ScheduleEntry> = {}) {
  return {
    id: 'entry-1',
    routine_id: 'routine-1',
    title: overrides.snapshot?.title ?? 'Good morning',
    date: TODAY,
    start_time: null,
    started_at: null,
    created_at: '2027-01-11T18:00:00Z',
    snapshot: buildSnapshot({ title: overrides.title ?? 'Good morning' }),
    completions: [],
    reward_earned_at: null,
    repeat_rule_id: null,
    repeat_days: [],
    can_update_snapshot: false,
    ...overrides,
  };
}

export function buildSync(overrides: Partial<Sync> = {}): Sync {
  return {
    cursor: 'cursor-1',
    is_full: true,
    learner: buildLearner(),
    pin_hash: PIN_HASH,
    window_end: '2027-01-18',
    entries: [],
    removed_entry_ids: [],
    ...overrides,
  };
}

export function buildLinkedDevice(overrides: Partial<LinkedDevice> = {}): LinkedDevice {
  return {
    linked_at: '2027-01-01T09:00:00Z',
    linked_by_id: 'account-1',
    last_synced_at: NOW,
    has_voice: true,
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    user_id: 'account-1',
    display_name: 'Sam',
    email: 'sam@example.test',
    role: 'owner',
    joined_at: '2026-12-01T00:00:00Z',
    has_linked_device: false,
    ...overrides,
  };
}
