import * as fc from 'fast-check';

import { buildCards, buildSnapshot } from '@/test/factories';

import { mergeContent, takeRemotePart } from './mergeContent';
import { findCard, getCardIds, updateCard } from './routineContent';

/** Builds content with one card for each character of `ids`. */
function buildContent(ids) {
  return buildSnapshot({ cards: [...ids].flatMap((id) => buildCards([id], { id })) });
}

const base = buildContent('ABCD');

function mergeOrders(localIds, remoteIds) {
  const { content, conflictIds } = mergeContent({
    base,
    local: buildContent(localIds),
    remote: buildContent(remoteIds),
  });
  return { ids: getCardIds(content).join(''), conflictIds };
}

describe('mergeContent order', () => {
  it.each([
    ['CABD', 'ABCD', 'CABD'],
    ['ABCD', 'CABD', 'CABD'],
    ['BACD', 'ABDC', 'BADC'],
    ['BACD', 'DABC', 'DBAC'],
    ['ABCDx', 'ABCDy', 'ABCDxy'],
    ['xABCD', 'AByCD', 'xAByCD'],
    ['ABCDx', 'DABC', 'DABCx'],
    ['AxBCD', 'ACD', 'AxCD'],
    ['BCD', 'ABC', 'BC'],
    ['DABC', 'ABC', 'ABC'],
    ['ABCDx', 'ABCDx', 'ABCDx'],
  ])('merges local %s and remote %s into %s', (localIds, remoteIds, expectedIds) => {
    expect(mergeOrders(localIds, remoteIds)).toEqual({ ids: expectedIds, conflictIds: [] });
  });

  it('reports a conflict when both sides move a card in opposite directions', () => {
    expect(mergeOrders('BACD', 'ACDB')).toEqual({ ids: 'BACD', conflictIds: ['order'] });
  });

  const createSideArbitrary = (ids) => fc.shuffledSubarray([...ids]).map((sideIds) => sideIds.join(''));

  it('returns the only side that changed', () => {
    const property = fc.property(createSideArbitrary('ABCDwx'), (ids) => {
      expect([mergeOrders(ids, 'ABCD').ids, mergeOrders('ABCD', ids).ids]).toEqual([ids, ids]);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('keeps each added card and each card that neither side deleted, once', () => {
    const property = fc.property(createSideArbitrary('ABCDwx'), createSideArbitrary('ABCDyz'), (local, remote) => {
      const keptIds = [...'ABCD'].filter((id) => local.includes(id) && remote.includes(id));
      const addedIds = [...'wxyz'].filter((id) => (local + remote).includes(id));
      expect([...mergeOrders(local, remote).ids].sort()).toEqual([...keptIds, ...addedIds]);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('keeps each pair that either side swapped, unless it reports a conflict', () => {
    const getSwaps = (ids) =>
      [...ids].flatMap((id, index) =>
        [...ids.slice(index)].filter((laterId) => laterId < id).map((laterId) => id + laterId),
      );
    const permutation = fc.shuffledSubarray([...'ABCD'], { minLength: 4 });
    const property = fc.property(permutation, permutation, (local, remote) => {
      const { ids, conflictIds } = mergeOrders(local, remote);
      fc.pre(conflictIds.length === 0);
      expect(new Set(getSwaps(ids))).toEqual(new Set([...getSwaps(local), ...getSwaps(remote)]));
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('mergeContent fields', () => {
  it('combines a local text with a remote picture on one card', () => {
    const local = updateCard(base, 'A', { text: 'Local' });
    const remote = updateCard(base, 'A', { image_id: 'image-1' });

    expect(mergeContent({ base, local, remote })).toEqual({
      content: updateCard(base, 'A', { text: 'Local', image_id: 'image-1' }),
      conflictIds: [],
    });
  });

  it('combines a local title with a remote reward', () => {
    const reward = { text: 'Cookie', symbol_id: 'cookie', image_id: null };

    const { content } = mergeContent({ base, local: { ...base, title: 'Local' }, remote: { ...base, reward } });

    expect(content).toMatchObject({ title: 'Local', reward });
  });

  it('takes the status of an edited card from the server', () => {
    const local = updateCard(base, 'A', { text: 'Local' });

    const { content } = mergeContent({ base, local, remote: updateCard(base, 'A', { status: 'pending' }) });

    expect(content.cards[0]).toMatchObject({ text: 'Local', status: 'pending' });
  });

  it.each([
    ['local', 'remote'],
    ['remote', 'local'],
  ])('keeps a card that the %s side edited and the %s side deleted', (editingSide, deletingSide) => {
    const editedContent = updateCard(base, 'B', { text: 'Edited' });

    const { content } = mergeContent({ base, [editingSide]: editedContent, [deletingSide]: buildContent('ACD') });

    expect(content).toEqual(editedContent);
  });

  it('keeps the local values and lists the parts that both sides changed', () => {
    const editAllParts = (text) => ({
      ...updateCard(base, 'B', { text }),
      title: text,
      reward: { ...base.reward, text },
    });

    expect(mergeContent({ base, local: editAllParts('Local'), remote: editAllParts('Remote') })).toEqual({
      content: editAllParts('Local'),
      conflictIds: ['title', 'B', 'reward'],
    });
  });

  it('sees no conflict in text that the server only trimmed', () => {
    const versions = { base, local: { ...base, title: 'Bath ' }, remote: { ...base, title: 'Bath' } };

    expect(mergeContent(versions).conflictIds).toEqual([]);
  });
});

describe('takeRemotePart', () => {
  it('takes the remote order and keeps local additions and deletions', () => {
    expect(takeRemotePart(buildContent('BACx'), buildContent('ACDB'), 'order')).toEqual(buildContent('ACBx'));
  });

  it('takes one remote card and keeps the other local edits', () => {
    const local = updateCard(updateCard(base, 'A', { text: 'Local' }), 'B', { text: 'Local' });

    const content = takeRemotePart(local, updateCard(base, 'A', { text: 'Remote' }), 'A');

    expect([findCard(content, 'A').text, findCard(content, 'B').text]).toEqual(['Remote', 'Local']);
  });
});
