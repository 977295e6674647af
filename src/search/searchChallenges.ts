import type { Challenge } from '@/src/content/exerciseTypes';

import { listTokens } from './terms';

/**
 * Returns the challenges whose title and keywords contain every word of normalizedQuery, or its
 * stem. Those that match by title alone come first. An empty query matches every challenge.
 */
export function searchChallenges(
  challenges: Challenge[],
  normalizedQuery: string,
  getKeywords: (challenge: Challenge) => string,
): Challenge[] {
  const query = normalizedQuery.toLowerCase();
  const tokens = listTokens(query, false);

  function isMatch(text: string): boolean {
    const lowerCaseText = text.toLowerCase();
    if (tokens.length === 0) return lowerCaseText.includes(query);
    return tokens.every(
      ({ word, term }) => lowerCaseText.includes(word) || lowerCaseText.includes(term),
    );
  }

  const matches = challenges.filter((challenge) =>
    isMatch(`${challenge.title} ${getKeywords(challenge)}`),
  );
  return [...new Set([...matches.filter(({ title }) => isMatch(title)), ...matches])];
}
