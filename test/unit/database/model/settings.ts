import * as fc from 'fast-check';

import {
  adjustCodeFontSize,
  getSettings,
  updateSettings,
} from '@/src/database/repositories/settings';

import { defineCommand, type FeatureModel } from './command';

const changeInputs = fc.oneof(
  fc.record({ theme: fc.constantFrom('system', 'light', 'dark') }),
  fc.record({ reminderEnabled: fc.boolean() }),
  fc.record({ reminderTime: fc.constantFrom('00:00', '07:30', '23:59') }),
  fc.record({ codeFontSize: fc.integer({ min: 12, max: 20 }) }),
);

export const settingsModel: FeatureModel = {
  commands: [
    defineCommand('change setting', 3, changeInputs, async (model, database, changes) => {
      await database.write(updateSettings, changes);
      Object.assign(model.expectedSettings, changes);
    }),
    defineCommand('adjust font size', 1, fc.constantFrom(-1, 1), async (model, database, delta) => {
      await database.write(adjustCodeFontSize, delta);
      const fontSize = (model.expectedSettings.codeFontSize ?? 14) + delta;
      if (fontSize >= 12 && fontSize <= 20) model.expectedSettings.codeFontSize = fontSize;
    }),
  ],

  async assertState({ expectedSettings }, database) {
    expect(await database.read(getSettings)).toMatchObject(expectedSettings);
  },
};
