import { createHash, randomUUID } from 'node:crypto';

import { getDate, NOON_TIME_ZONE } from './timeZone';
import type {
  CreateScheduleEntryRequest,
  IssuedCode,
  Learner,
  Routine,
  ScheduleEntry,
  Session,
} from '../../frontend/services/api/generated';

export const PASSWORD = 'correct-horse-battery';
export const PIN = '2468';

export interface RoutineOptions {
  title?: string;
  /** Pairs of card text and symbol ID. */
  cards?: [string, string][];
  reward?: { text: string; symbol_id: string | null };
  isApproved?: boolean;
}

const MORNING_CARDS: [string, string][] = [
  ['Turn on the water', 'turn-on-water'],
  ['Wash your face', 'wash-face'],
  ['Dry your face', 'dry-face'],
  ['Put on your shirt', 'put-on-shirt'],
];

/** A caregiver's account, for arranging data through the real API. */
export class ApiClient {
  readonly email = `${randomUUID().slice(0, 8)}@example.test`;
  token = '';

  constructor(private readonly apiUrl: string) {}

  async sendRequest<Result>(method: string, path: string, body?: unknown): Promise<Result> {
    const response = await fetch(this.apiUrl + path, {
      method,
      headers: { 'Content-Type': 'application/json', ...(this.token && { Authorization: `Bearer ${this.token}` }) },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned status ${response.status}: ${text}`);
    return JSON.parse(text || 'null') as Result;
  }

  async signUp(displayName = 'Sam'): Promise<this> {
    const body = { email: this.email, password: PASSWORD, display_name: displayName };
    this.token = (await this.sendRequest<Session>('POST', '/auth/signup', body)).token;
    return this;
  }

  async createLearner({
    nickname = 'Bean',
    avatar = 'fox',
    timeZone = NOON_TIME_ZONE,
    hasPin = true,
  } = {}): Promise<Learner> {
    const id = randomUUID();
    const learner = await this.sendRequest<Learner>('POST', '/learners', { id, nickname, avatar, time_zone: timeZone });
    if (!hasPin) return learner;
    const salt = randomUUID().replaceAll('-', '');
    const digest = createHash('sha256')
      .update(salt + PIN)
      .digest('hex');
    return this.sendRequest('PATCH', `/learners/${id}`, { pin_hash: ['sha256', salt, digest].join('$') });
  }

  /** Returns a new account that has joined by this caregiver's invite. */
  async addCoCaregiver(learnerId: string, displayName = 'Ms. Rivera'): Promise<ApiClient> {
    const { code } = await this.sendRequest<IssuedCode>('POST', '/invites', { learner_id: learnerId });
    const coCaregiver = await new ApiClient(this.apiUrl).signUp(displayName);
    await coCaregiver.sendRequest('POST', '/invites/join', { code });
    return coCaregiver;
  }

  async createLinkCode(learnerId: string): Promise<string> {
    return (await this.sendRequest<IssuedCode>('POST', '/links', { learner_id: learnerId })).code;
  }

  /** Links a device that has no browser context. */
  async linkDevice(learnerId: string): Promise<void> {
    await this.sendRequest('POST', '/links/claim', {
      code: await this.createLinkCode(learnerId),
      device_id: randomUUID(),
    });
  }

  async createRoutine(learnerId: string, options: RoutineOptions = {}): Promise<Routine> {
    const {
      title = 'Good morning',
      cards = MORNING_CARDS,
      reward = { text: 'Play ball outside', symbol_id: 'soccer-ball' },
      isApproved = true,
    } = options;
    const id = randomUUID();
    const draft = await this.sendRequest<Routine>('POST', '/routines', {
      id,
      learner_id: learnerId,
      title,
      situation_text: '',
      reward,
    });
    const routine = await this.sendRequest<Routine>('PUT', `/routines/${id}`, {
      expected_version: draft.version,
      title,
      reward,
      cards: cards.map(([text, symbol_id]) => ({ id: randomUUID(), text, symbol_id })),
    });
    return isApproved
      ? this.sendRequest('POST', `/routines/${id}/approve`, { expected_version: routine.version })
      : routine;
  }

  async addCard(routineId: string, text: string, symbolId: string): Promise<void> {
    const { version, title, reward, cards } = await this.sendRequest<Routine>('GET', `/routines/${routineId}`);
    await this.sendRequest('PUT', `/routines/${routineId}`, {
      expected_version: version,
      title,
      reward,
      cards: [...cards, { id: randomUUID(), text, symbol_id: symbolId }],
    });
  }

  /** Creates a routine and schedules it, for today unless `schedule` names a date. */
  async scheduleRoutine(
    learnerId: string,
    options: RoutineOptions = {},
    schedule: Partial<CreateScheduleEntryRequest> = {},
  ): Promise<ScheduleEntry> {
    const routine = await this.createRoutine(learnerId, options);
    return this.sendRequest('POST', '/schedule', {
      id: randomUUID(),
      routine_id: routine.id,
      date: getDate(),
      ...schedule,
    });
  }

  /** Checks the entry's first `cardCount` cards. */
  async checkCards(entry: ScheduleEntry, cardCount = Infinity): Promise<void> {
    const completions = entry.snapshot?.cards.slice(0, cardCount).map((card) => ({
      id: randomUUID(),
      scheduled_id: entry.id,
      card_id: card.id,
      checked_at: new Date().toISOString(),
      undone: false,
    }));
    await this.sendRequest('POST', '/completions', { completions });
  }
}
