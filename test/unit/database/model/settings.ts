import * as fc from 'fast-check';

import { getSettings, updateSettings } from '@/src/database/repositories/settings';

import { defineAction, type FeatureModel } from './action';

const changeInputs = fc.oneof(
  fc.record({ theme: fc.constantFrom('system', 'light', 'dark') }),
  fc.record({ reminderEnabled: fc.boolean() }),
  fc.record({ reminderTime: fc.constantFrom('00:00', '07:30', '23:59') }),
  fc.record({ codeFontSize: fc.integer({ min: 12, max: 20 }) }),
);

export const settingsModel: FeatureModel = {
  actions: [
    defineAction('change setting', 3, changeInputs, async (context, changes) => {
      await context.database.write(updateSettings, changes);
      Object.assign(context.expectedSettings, changes);
    }),
  ],

  async assertState({ database, expectedSettings }) {
    expect(await database.read(getSettings)).toMatchObject(expectedSettings);
  },
};
