import { ModerationScreen } from './ModerationScreen';
import { BlockedUsersScreen } from './BlockedUsersScreen';

export const moderationRoutes = {
  Moderation: { screen: ModerationScreen, linking: 'moderation' },
  BlockedUsers: { screen: BlockedUsersScreen, linking: 'blocked' },
};
