import { formOptions } from '../../navigation/options';
import { CreateListingScreen } from './CreateListingScreen';
import { EditListingScreen } from './EditListingScreen';
import { ListingScreen } from './ListingScreen';
import { MyListingsScreen } from './MyListingsScreen';

export const marketRoutes = {
  Listing: { screen: ListingScreen, linking: 'listings/:id' },
  CreateListing: { screen: CreateListingScreen, options: formOptions, linking: 'sell' },
  EditListing: { screen: EditListingScreen, options: formOptions, linking: 'listings/:id/edit' },
  MyListings: { screen: MyListingsScreen, linking: 'my/listings' },
};
