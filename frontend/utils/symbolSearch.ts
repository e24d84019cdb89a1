import { symbolCategories } from '@/assets/symbols.generated';

const STOP_WORDS = new Set(['a', 'an', 'the', 'your', 'my', 'his', 'her', 'their', 'some', 'to', 'of']);

/** Lowercases, and drops accents, punctuation, stop words and a plural "s". */
function extractTerms(text: string): string[] {
  const words =
    text
      .normalize('NFKD')
      .replace(/[\u0300-\u036f'’]/g, '')
      .toLowerCase()
      .match(/[a-z\d]+/g) ?? [];
  return words.filter((word) => !STOP_WORDS.has(word)).map((word) => word.replace(/(?<=\w{2}[^s])s$/, ''));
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

function scoreTerm({ labelTerms, keywordTerms }: IndexedSymbol, queryTerm: string): number {
  if (labelTerms.includes(queryTerm)) return SCORES.labelWord;
  if (keywordTerms.includes(queryTerm)) return SCORES.keywordWord;
  if (labelTerms.some((term) => term.startsWith(queryTerm))) return SCORES.labelPrefix;
  return keywordTerms.some((term) => term.startsWith(queryTerm)) ? SCORES.keywordPrefix : 0;
}

/** Returns the IDs of the symbols whose label and keywords match the most words of `query`, best first. */
export function searchSymbols(query: string): string[] {
  searchIndex ??= buildSearchIndex();
  const queryTerms = extractTerms(query);
  const results = searchIndex.map((symbol) => {
    const termScores = queryTerms.map((term) => scoreTerm(symbol, term)).filter((score) => score > 0);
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
