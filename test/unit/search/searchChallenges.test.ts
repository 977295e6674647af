import { searchChallenges } from '@/src/search/searchChallenges';

const challenges = [
  { id: 'sieve', title: 'The sieve', keywords: 'Lists: find every prime' },
  { id: 'fizzbuzz', title: 'FizzBuzz', keywords: 'Loops' },
  { id: 'prime', title: 'Is it prime?', keywords: 'Loops' },
];

describe('searchChallenges', () => {
  it.each([
    ['returns every challenge for an empty query', '', ['sieve', 'fizzbuzz', 'prime']],
    ['ranks a title above a keyword', 'prime', ['prime', 'sieve']],
    ['matches the stem of a word', 'sieves', ['sieve']],
    ['matches parts of a word in any case', 'FIZZ buz', ['fizzbuzz']],
    ['requires every word', 'loops prime', ['prime']],
    ['matches a query of only stop words literally', 'the', ['sieve']],
    ['returns nothing for unmatched punctuation', '(', []],
  ])('%s', (_, query, expectedIds) => {
    const results = searchChallenges(challenges, query, ({ keywords }) => keywords);

    expect(results.map(({ id }) => id)).toEqual(expectedIds);
  });
});
