import { createURL } from 'expo-linking';
import { showError } from './api/errors';
import { getDevice } from './device';

/** Opens the share sheet with a title and the deep link for path, such as `posts/<id>`. */
export function shareLink(title: string, path: string): void {
  getDevice()
    .sharer.shareText(`${title}\n${createURL(path)}`)
    .catch(showError);
}
