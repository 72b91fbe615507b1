import type { Schemas } from '../services/api/types';

const SELLER = { id: 'seller-1', displayName: 'Omar K.', rating: 4.8, ratingCount: 6, saleCount: 6 };

export const CURRENCIES: Schemas['CurrencyList'] = {
  items: [
    { code: 'KWD', decimalCount: 3, countryCodes: ['KW'] },
    { code: 'SAR', decimalCount: 2, countryCodes: ['SA'] },
  ],
};

export function buildListing(changes: Partial<Schemas['Listing']> = {}): Schemas['Listing'] {
  return {
    id: 'listing-1',
    sellerId: SELLER.id,
    seller: SELLER,
    universityId: 'university-1',
    title: 'Linear Algebra',
    author: null,
    isbn: null,
    courseCode: 'MATH 244',
    courseId: null,
    condition: 'like_new',
    price: 60,
    currency: 'SAR',
    photoUrls: [],
    description: '',
    status: 'active',
    createdAt: '2027-01-09T09:00:00Z',
    ...changes,
  };
}

/** Returns a chat in which user-1 is the buyer. */
export function buildChat(changes: Partial<Schemas['Chat']> = {}): Schemas['Chat'] {
  return {
    id: 'chat-1',
    listingId: 'listing-1',
    buyerId: 'user-1',
    sellerId: SELLER.id,
    listing: buildListing(),
    peer: SELLER,
    lastMessageAt: '2027-01-09T09:00:00Z',
    unreadCount: 0,
    readSequence: 0,
    peerReadSequence: 0,
    isPeerBlocked: false,
    canSend: true,
    hasSale: false,
    saleRating: null,
    ...changes,
  };
}

export function buildMessage(sequence: number, changes: Partial<Schemas['Message']> = {}): Schemas['Message'] {
  return {
    id: `message-${sequence}`,
    chatId: 'chat-1',
    sequence,
    senderId: SELLER.id,
    clientMessageId: null,
    text: `Message ${sequence}`,
    status: 'visible',
    sentAt: '2027-01-09T09:00:00Z',
    ...changes,
  };
}
