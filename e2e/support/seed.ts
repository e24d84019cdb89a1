import type { Page } from '@playwright/test';

import { ApiClient } from './ApiClient';
import type { ApiServer } from './ApiServer';
import { signIn } from './flows';
import { waitForStableDate } from './timeZone';
import type { LearnerSummary, Session } from '../../frontend/services/api/generated';

const SEED_LOGIN = { email: 'caregiver@pictostep.test', password: 'pictostep-dev' };

/** Seeds 30 days of history, signs in as its owner and ends on Bean's Today tab. */
export async function openSeededLearner(page: Page, server: ApiServer) {
  // The seeded learners are in the machine's time zone.
  await waitForStableDate(Intl.DateTimeFormat().resolvedOptions().timeZone);
  await server.runManagementCommand('seed');
  const owner = new ApiClient(server.url);
  owner.token = (await owner.sendRequest<Session>('POST', '/auth/login', SEED_LOGIN)).token;
  const learners = await owner.sendRequest<LearnerSummary[]>('GET', '/learners');
  const learner = learners.find(({ nickname }) => nickname === 'Bean')!;
  await signIn(page, SEED_LOGIN, SEED_LOGIN.password);
  await page.getByRole('button', { name: /^Bean/ }).click();
  await page.waitForURL(`/learner/${learner.id}/today`);
  return { owner, learner };
}
