export { FavouritesScreen as default } from '../../components/deferred';
