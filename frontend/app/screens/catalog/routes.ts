import { entryTypeValues } from '../../../services/api/schema.gen';
import { formOptions } from '../../navigation/options';
import { SuggestCorrectionScreen } from './SuggestCorrectionScreen';
import { SuggestEntryScreen } from './SuggestEntryScreen';

const parse = { type: (text: string) => entryTypeValues.find((type) => type === text) ?? 'professor' };

export const catalogRoutes = {
  SuggestEntry: { screen: SuggestEntryScreen, options: formOptions, linking: { path: 'suggest', parse } },
  SuggestCorrection: {
    screen: SuggestCorrectionScreen,
    options: formOptions,
    linking: { path: 'correct/:type/:id', parse },
  },
};
