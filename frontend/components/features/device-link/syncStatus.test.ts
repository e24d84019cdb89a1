import { buildLinkedDevice, NOW } from '@/test/factories';

import { getSyncStatus } from './syncStatus';

describe('getSyncStatus', () => {
  it.each([
    ['2027-01-12T07:10:30Z', 'just now', false],
    ['2027-01-12T07:07:00Z', '5 minutes ago', false],
    ['2027-01-11T19:00:00Z', '12 hours ago', false],
    ['2027-01-10T07:12:00Z', '2 days ago', true],
  ])('describes a sync at %s as %j', (syncedAt, ageText, isStale) => {
    const device = buildLinkedDevice({ last_synced_at: syncedAt });

    expect(getSyncStatus(device, Date.parse(NOW))).toEqual({ ageText, isStale });
  });

  it('reports no future time when the local clock is behind the server', () => {
    const device = buildLinkedDevice({ last_synced_at: '2027-01-12T08:00:00Z' });

    expect(getSyncStatus(device, Date.parse(NOW)).ageText).toBe('just now');
  });

  it('uses the link time before the first sync', () => {
    const device = buildLinkedDevice({ last_synced_at: null, linked_at: '2027-01-12T07:02:00Z' });

    expect(getSyncStatus(device, Date.parse(NOW)).ageText).toBe('10 minutes ago');
  });
});
