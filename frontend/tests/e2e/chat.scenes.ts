import type { Schemas } from '../../services/api/types';
import { type Account, callApi, createStudent, signInAs } from './support/accounts';
import { pressButton, test } from './support/fixtures';
import { deleteIsolatedContent } from './support/isolatedStudents';
import { createChat, sendMessage } from './support/market';
import { defineScenes } from './support/scenes';

function findLaylasChat(listingTitle: string) {
  return async () => {
    const { items } = await callApi<Schemas['ChatPage']>(await signInAs('layla'), 'GET', '/chats');
    return `/chats/${items.find((chat) => chat.listing?.title === listingTitle)?.id}`;
  };
}

function createChatPath(
  changeChat?: (buyer: Account, created: Awaited<ReturnType<typeof createChat>>) => Promise<unknown>,
) {
  return async (buyer: Account | undefined) => {
    if (!buyer) throw new Error('the scene needs an account');
    const created = await createChat(buyer);
    await changeChat?.(buyer, created);
    return created.path;
  };
}

const linearAlgebra = findLaylasChat('Linear Algebra');

test.afterEach(deleteIsolatedContent);

defineScenes('chat', [
  { name: 'list', account: 'layla', path: '/chats' },
  { name: 'list-empty', account: createStudent, path: '/chats' },
  { name: 'list-guest', path: '/chats' },
  { name: 'thread', account: 'layla', path: linearAlgebra },
  { name: 'thread-offline', account: 'layla', path: linearAlgebra, state: 'offline' },
  { name: 'thread-loading', account: 'layla', path: linearAlgebra, state: 'loading' },
  { name: 'thread-error', account: 'layla', path: linearAlgebra, state: 'error' },
  {
    name: 'thread-menu',
    account: 'omar',
    path: linearAlgebra,
    prepare: (page, t) => pressButton(page, t('common.more')),
  },
  { name: 'thread-rating', account: 'layla', path: findLaylasChat('مقدمة في علم النفس') },
  { name: 'thread-empty', account: createStudent, path: createChatPath() },
  {
    name: 'thread-blocked',
    account: createStudent,
    path: createChatPath(async (buyer, { seller, listing }) => {
      await callApi(seller, 'DELETE', `/listings/${listing.id}`);
      await callApi(buyer, 'PUT', `/blocks/${seller.user.id}`);
    }),
  },
  {
    name: 'thread-unsent',
    account: createStudent,
    path: createChatPath(),
    prepare: async (page, t) => {
      await sendMessage(page, 'CS101 مادة ممتازة وأخذت فيها B+');
      await page.getByText(t('chat.states.sent')).waitFor();
      await page.routeWebSocket('**/ws', (socket) => socket.close());
      await page.reload();
      await sendMessage(page, 'Could we meet at the library gate at 4?');
      await page.getByText(t('chat.states.failed')).waitFor();
      await sendMessage(page, 'Or tomorrow morning.');
    },
  },
]);
