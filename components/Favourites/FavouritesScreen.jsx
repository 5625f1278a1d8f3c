import { useState } from 'react';
import { MAX_FAVOURITES } from '../../common/limits';
import { SlidersIcon, StarIcon } from '../../constants/icons';
import { useFavourites } from '../../hooks/favourites';
import { useLayout } from '../../hooks/layout';
import { t } from '../../locales';
import Columns from '../Columns';
import PoolState from '../PoolState';
import QueryState from '../QueryState';
import Screen from '../Screen';
import Section from '../Section';
import SegmentedControl from '../SegmentedControl';
import FavouriteChoices from './FavouriteChoices';
import TileOrder from './TileOrder';

const VIEWS = ['choose', 'order'];

export default function FavouritesScreen({ hasBackButton }) {
    const { isWide } = useLayout();
    const favouritesQuery = useFavourites();
    const [view, setView] = useState('choose');
    const countText =
        favouritesQuery.data && t('favourites.count', { used: favouritesQuery.data.length, max: MAX_FAVOURITES });

    return (
        <Screen title={t('navigation.favourites')} hasBackButton={hasBackButton}>
            <PoolState>
                {!isWide && (
                    <SegmentedControl
                        label={t('navigation.favourites')}
                        options={VIEWS.map((value) => ({ value, label: t(`favourites.views.${value}`) }))}
                        value={view}
                        onChange={setView}
                    />
                )}
                <Columns>
                    {(isWide || view === 'choose') && (
                        <Section icon={StarIcon} title={t('favourites.showOnLock')} note={countText} isFullHeight>
                            <FavouriteChoices />
                        </Section>
                    )}
                    {(isWide || view === 'order') && (
                        <Section
                            icon={SlidersIcon}
                            title={t('favourites.orderTitle')}
                            note={t('favourites.dragHint')}
                            isFullHeight
                        >
                            <QueryState query={favouritesQuery}>
                                {(favourites) => <TileOrder favourites={favourites} />}
                            </QueryState>
                        </Section>
                    )}
                </Columns>
            </PoolState>
        </Screen>
    );
}
