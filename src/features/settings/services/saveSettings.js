import { commitChanges } from '../../../store/commitChanges';
import { defineCommand } from '../../../store/defineCommand';

export const saveSettings = defineCommand((context, settings) => {
  commitChanges(context, { settings });
  return {};
});
