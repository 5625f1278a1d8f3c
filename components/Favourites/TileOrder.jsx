import { Suspense } from 'react';
import { StarIcon } from '../../constants/icons';
import { useIsOffline } from '../../hooks/connection';
import { saveTileOrder } from '../../hooks/favourites';
import { usePool } from '../../hooks/pool';
import { useStatus } from '../../hooks/status';
import { t } from '../../locales';
import { resolveTiles } from '../../utils/tiles';
import EmptyState from '../EmptyState';
import LoadingState from '../LoadingState';
import { DraggableTileList } from './deferred';

export default function TileOrder({ favourites }) {
    const { displayUnit } = usePool();
    const tiles = resolveTiles(favourites, useStatus(), displayUnit);
    const isOffline = useIsOffline();

    function handleReorder(orderedTiles) {
        saveTileOrder(orderedTiles.map((tile) => favourites.find(({ id }) => id === tile.id)));
    }

    if (tiles.length === 0) {
        return <EmptyState icon={StarIcon} title={t('lock.emptyTitle')} message={t('favourites.emptyMessage')} />;
    }
    // Offline, the order cannot be saved and the web build cannot fetch the list's chunk.
    if (isOffline) {
        return <LoadingState />;
    }
    return (
        <Suspense fallback={<LoadingState />}>
            <DraggableTileList tiles={tiles} onReorder={handleReorder} />
        </Suspense>
    );
}
