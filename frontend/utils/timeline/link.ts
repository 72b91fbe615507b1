/** Chat apps wrap a link in these when it is copied from Arabic text. */
const DIRECTION_MARKS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const WEB_LINK = /^(https?:\/\/)?([\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)+(?::\d+)?(?:[/?#]\S*)?)$/iu;

/** Returns the http or https URL that was typed, with https when it has no scheme, or undefined for anything else. */
export function parseLink(text: string): string | undefined {
  const [, scheme = 'https://', address] = WEB_LINK.exec(text.replace(DIRECTION_MARKS, '').trim()) ?? [];
  return address && scheme.toLowerCase() + address;
}

export function getLinkHost(link: string): string {
  return link.replace(/^https?:\/\/(www\.)?/, '').replace(/[/?#].*/, '');
}
