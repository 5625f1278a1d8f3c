import { FavouritesScreen } from '../../components/deferred';

export default function PhoneFavourites() {
    return <FavouritesScreen hasBackButton />;
}
