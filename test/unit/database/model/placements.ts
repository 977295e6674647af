import * as fc from 'fast-check';

import { getLevelEvidence } from '@/src/database/repositories/levelEvidence';
import { listPlacements, recordPlacementAnswer } from '@/src/database/repositories/placements';

import { addExpectedAnswer } from './answers';
import { defineCommand, getNow, optionIndexes, type FeatureModel } from './command';

const answerInputs = fc.record({
  chosenIndex: fc.option(optionIndexes),
  level: fc.constantFrom(null, null, 1, 7, 19),
});

export const placementModel: FeatureModel = {
  commands: [
    defineCommand(
      'answer placement',
      2,
      answerInputs,
      async (model, database, { chosenIndex, level }) => {
        const { placements } = model.expected;
        const [question] = model.catalog.questions;
        const earlierAnswers = placements.at(-1)?.level === null ? placements.pop().answers : [];
        const answers = [...earlierAnswers, { questionId: question.id, chosenIndex }];
        const placement = { id: placements.length + 1, answers, level };
        await database.write(
          recordPlacementAnswer,
          { placement, answer: { question, chosenIndex } },
          getNow(model),
        );
        placements.push(placement);
        const { id: itemId, lessonId, correctIndex } = question;
        const isCorrect = chosenIndex === correctIndex;
        addExpectedAnswer(model, { itemId, lessonId, source: 'placement', isCorrect });
      },
    ),
  ],

  async assertState(model, database) {
    const { placements } = model.expected;
    expect(await database.read(listPlacements)).toMatchObject(placements);
    const { placementLevel } = await database.read(getLevelEvidence, getNow(model));
    expect(placementLevel).toBe(placements.findLast(({ level }) => level !== null)?.level ?? null);
  },
};
