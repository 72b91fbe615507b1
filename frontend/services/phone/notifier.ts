import type { Notifier } from '../notifications/notifier';

export const phoneNotifier: Notifier = {};
