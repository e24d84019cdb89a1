import { symbolCategories } from '@/assets/symbols.generated';

const STOP_WORDS = new Set(['a', 'an', 'the', 'your', 'my', 'his', 'her', 'their', 'some', 'to', 'of']);

/** Lowercases, and drops accents, punctuation, a plural "s" and, from a text of several words, stop words. */
function extractTerms(text: string): string[] {
  const words =
    text
      .normalize('NFKD')
      .replace(/[\u0300-\u036f'’]/g, '')
      .toLowerCase()
      .match(/[a-z\d]+/g) ?? [];
  return words
    .filter((word) => words.length === 1 || !STOP_WORDS.has(word))
    .map((word) => word.replace(/(?<=\w{2}[^s])s$/, ''));
}

interface IndexedSymbol {
  id: string;
  labelTerms: string[];
  keywordTerms: string[];
  phrases: string[];
}

let searchIndex: IndexedSymbol[] | undefined;

function buildSearchIndex(): IndexedSymbol[] {
  return symbolCategories
    .flatMap(({ symbols }) => symbols)
    .map(({ id, label, keywords }) => {
      const labelTerms = extractTerms(label);
      const termsByKeyword = keywords.map(extractTerms);
      const phrases = [labelTerms, ...termsByKeyword].map((terms) => terms.join(' '));
      return { id, labelTerms, keywordTerms: termsByKeyword.flat(), phrases };
    });
}

const SCORES = { wholePhrase: 5, labelWord: 4, keywordWord: 3, labelPrefix: 2, keywordPrefix: 1 };

/** Suffix replacements for terms, which have already lost a plural "s". */
const INFLECTIONS: [RegExp, string][] = [
  [/(ch|sh|[osx])e$/, '$1'],
  [/(\w{3})ie$/, '$1y'],
  [/(\w{3})ing$/, '$1'],
  [/(\w{3})ing$/, '$1e'],
  [/(\w)\1ing$/, '$1'],
];

/** Returns `term` and its possible base forms; "wiping" gives "wip" and "wipe". */
function getWordForms(term: string): string[] {
  return [term, ...INFLECTIONS.map(([suffix, replacement]) => term.replace(suffix, replacement))];
}

function scoreTerm({ labelTerms, keywordTerms }: IndexedSymbol, prefix: string, wordForms: string[]): number {
  if (labelTerms.some((term) => wordForms.includes(term))) return SCORES.labelWord;
  if (keywordTerms.some((term) => wordForms.includes(term))) return SCORES.keywordWord;
  if (labelTerms.some((term) => term.startsWith(prefix))) return SCORES.labelPrefix;
  return keywordTerms.some((term) => term.startsWith(prefix)) ? SCORES.keywordPrefix : 0;
}

/** Returns the IDs of the symbols whose label and keywords match the most words of `query`, best first. */
export function searchSymbols(query: string): string[] {
  searchIndex ??= buildSearchIndex();
  const queryTerms = extractTerms(query);
  const queryWords = queryTerms.map((term) => ({ term, wordForms: getWordForms(term) }));
  const results = searchIndex.map((symbol) => {
    const termScores = queryWords
      .map(({ term, wordForms }) => scoreTerm(symbol, term, wordForms))
      .filter((score) => score > 0);
    const phraseScore = symbol.phrases.includes(queryTerms.join(' ')) ? SCORES.wholePhrase : 0;
    const score = termScores.reduce((sum, termScore) => sum + termScore, phraseScore);
    return { id: symbol.id, matchCount: termScores.length, score };
  });
  const requiredMatchCount = Math.max(1, ...results.map(({ matchCount }) => matchCount));
  return results
    .filter(({ matchCount }) => matchCount === requiredMatchCount)
    .sort((first, second) => second.score - first.score)
    .map(({ id }) => id);
}
