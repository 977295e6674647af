/**
 * A Bayesian estimate of a learner's level, which is the order of the first module that they do
 * not know. It is moduleCount + 1 for a learner who knows them all.
 */

/** The probability of a correct answer for a module below the level, and for any other. */
const KNOWN_CORRECT_PROBABILITY = 0.9;
const UNKNOWN_CORRECT_PROBABILITY = 0.25;

/** An estimate is conclusive once one level has this probability. */
const CONCLUSIVE_PROBABILITY = 0.88;

export interface Observation {
  moduleOrder: number;
  isCorrect: boolean;
}

export interface LevelEstimate {
  /** The median of the posterior distribution. */
  level: number;
  isConclusive: boolean;
  getKnownProbability: (moduleOrder: number) => number;
}

function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function getLikelihood(observations: Observation[], level: number): number {
  return observations.reduce((likelihood, { moduleOrder, isCorrect }) => {
    const correctProbability =
      moduleOrder < level ? KNOWN_CORRECT_PROBABILITY : UNKNOWN_CORRECT_PROBABILITY;
    return likelihood * (isCorrect ? correctProbability : 1 - correctProbability);
  }, 1);
}

/** The prior distribution is uniform. */
export function estimateLevel(observations: Observation[], moduleCount: number): LevelEstimate {
  const levels = Array.from({ length: moduleCount + 1 }, (_, index) => index + 1);
  const likelihoods = levels.map((level) => getLikelihood(observations, level));
  const totalLikelihood = getSum(likelihoods);

  function getKnownProbability(moduleOrder: number): number {
    return getSum(likelihoods.slice(moduleOrder)) / totalLikelihood;
  }

  return {
    level: 1 + levels.filter((level) => getKnownProbability(level) > 0.5).length,
    isConclusive: Math.max(...likelihoods) / totalLikelihood >= CONCLUSIVE_PROBABILITY,
    getKnownProbability,
  };
}
