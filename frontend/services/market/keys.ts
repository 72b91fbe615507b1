export const listingKeys = {
  lists: ['listings', 'list'],
  getSearch: (query: object) => ['listings', 'list', 'search', query],
  mine: ['listings', 'list', 'mine'],
  getDetail: (id: string) => ['listings', 'detail', id],
};
