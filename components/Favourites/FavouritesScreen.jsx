import { MAX_FAVOURITES } from '../../common/limits';
import { SlidersIcon, StarIcon } from '../../constants/icons';
import { useFavourites } from '../../hooks/favourites';
import { t } from '../../locales';
import Panes from '../Panes';
import PoolState from '../PoolState';
import QueryState from '../QueryState';
import Screen from '../Screen';
import Section from '../Section';
import FavouriteChoices from './FavouriteChoices';
import TileOrder from './TileOrder';

export default function FavouritesScreen({ hasBackButton }) {
    const favouritesQuery = useFavourites();
    const countText =
        favouritesQuery.data && t('favourites.count', { used: favouritesQuery.data.length, max: MAX_FAVOURITES });

    const choices = (
        <Section icon={StarIcon} title={t('favourites.showOnLock')} note={countText} isFullHeight>
            <FavouriteChoices />
        </Section>
    );
    const order = (
        <Section icon={SlidersIcon} title={t('favourites.orderTitle')} note={t('favourites.dragHint')} isFullHeight>
            <QueryState query={favouritesQuery}>{(favourites) => <TileOrder favourites={favourites} />}</QueryState>
        </Section>
    );

    return (
        <Screen title={t('navigation.favourites')} hasBackButton={hasBackButton}>
            <PoolState>
                <Panes
                    label={t('navigation.favourites')}
                    panes={[
                        { label: t('favourites.views.choose'), content: choices },
                        { label: t('favourites.views.order'), content: order },
                    ]}
                />
            </PoolState>
        </Screen>
    );
}
