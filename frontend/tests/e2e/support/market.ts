import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Schemas } from '../../../services/api/types';
import { type Account, callApi, createStudent } from './accounts';
import { apiUrl } from './environment';

/** Creates a student at a new, pending university, whose market holds only what the test lists. */
export async function createSeller(displayName = 'Yazan M.') {
  const account = await createStudent({ displayName });
  const cities = await callApi<{ items: { id: string }[] }>(account, 'GET', '/cities?q=Jeddah&country=SA');
  const suggestion = {
    type: 'university',
    name: `Harbour College ${randomUUID().slice(0, 4)}`,
    cityId: cities.items[0]?.id,
  };
  const { id } = await callApi<{ id: string }>(account, 'POST', '/suggestions', suggestion);
  return { ...account, user: await callApi<Schemas['User']>(account, 'PATCH', '/me', { universityId: id }) };
}

export function createListing(seller: Account, changes: Partial<Schemas['ListingInput']> = {}) {
  const input = { title: 'Thermodynamics', condition: 'good', price: 40, currency: 'SAR', ...changes };
  return callApi<Schemas['Listing']>(seller, 'POST', '/listings', input);
}

/** Creates a listing of a new seller, and the buyer's chat about it. */
export async function createChat(buyer: Account) {
  const seller = await createSeller();
  const listing = await createListing(seller);
  const chat = await callApi<Schemas['Chat']>(buyer, 'POST', '/chats', { listingId: listing.id });
  return { seller, listing, path: `/chats/${chat.id}` };
}

export async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox').fill(text);
  await page.getByRole('button', { name: /^(Send|إرسال)$/ }).click();
}

export async function uploadPhoto(account: Account, image: Buffer) {
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(image)], { type: 'image/png' }), 'photo.png');
  const response = await fetch(`${apiUrl}/uploads`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${account.token}` },
    body,
  });
  if (!response.ok) throw new Error(`POST /uploads answered ${response.status}`);
  return ((await response.json()) as { url: string }).url;
}
