import { formOptions } from '../../navigation/options';
import { BlockedUsersScreen } from './BlockedUsersScreen';
import { CorrectEntryScreen } from './CorrectEntryScreen';
import { MergeEntryScreen } from './MergeEntryScreen';
import { ModerationScreen } from './ModerationScreen';

export const moderationRoutes = {
  Moderation: { screen: ModerationScreen, linking: 'moderation' },
  BlockedUsers: { screen: BlockedUsersScreen, linking: 'blocked' },
  CorrectEntry: { screen: CorrectEntryScreen, options: formOptions },
  MergeEntry: { screen: MergeEntryScreen, options: formOptions },
};
