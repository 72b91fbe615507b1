import { ListingScreen } from './ListingScreen';
import { MyListingsScreen } from './MyListingsScreen';

export const marketRoutes = {
  Listing: { screen: ListingScreen, linking: 'listings/:id' },
  MyListings: { screen: MyListingsScreen, linking: 'my/listings' },
};
