/** Returns the URL that reaches the operator's contact, which is a web address or text with an e-mail address. */
export function getContactUrl(contact: string): string | undefined {
  const webUrl = contact.match(/https?:\/\/[^\s<>]+/i)?.[0];
  const email = contact.match(/[\w.+-]+@[\w-]+(\.[\w-]+)+/)?.[0];
  return webUrl ?? (email && `mailto:${email}`);
}
