import type { Page } from '@playwright/test';
import type { Schemas } from '../../../services/api/types';
import { type Account, callApi } from './accounts';
import { apiUrl } from './environment';
import { createIsolatedStudent } from './isolatedStudents';

export function createListing(seller: Account, changes: Partial<Schemas['ListingInput']> = {}) {
  const input = { title: 'Thermodynamics', condition: 'good', price: 40, currency: 'SAR', ...changes };
  return callApi<Schemas['Listing']>(seller, 'POST', '/listings', input);
}

/** Creates a listing of a new seller, and the buyer's chat about it. */
export async function createChat(buyer: Account) {
  const seller = await createIsolatedStudent();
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
