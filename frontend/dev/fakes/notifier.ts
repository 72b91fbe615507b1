import type { Notifier } from '../../services/notifications/notifier';

export const fakeNotifier: Notifier = {};
