import { StarIcon } from '../../constants/icons';
import { SPACING } from '../../constants/theme';
import { useFavourites } from '../../hooks/favourites';
import { useLayout } from '../../hooks/layout';
import { usePool } from '../../hooks/pool';
import { useStatus } from '../../hooks/status';
import { t } from '../../locales';
import { resolveTiles } from '../../utils/tiles';
import EmptyState from '../EmptyState';
import Grid from '../Grid';
import QueryState from '../QueryState';
import CircuitLockTile from './CircuitLockTile';
import HeatLockTile from './HeatLockTile';
import SceneLockTile from './SceneLockTile';

const TILE_COMPONENTS = { scene: SceneLockTile, heatSchedule: HeatLockTile, circuit: CircuitLockTile };
const GRID_SHAPES = [
    { columnCount: 2, rowCount: 2 },
    { columnCount: 2, rowCount: 3 },
    { columnCount: 3, rowCount: 3 },
    { columnCount: 4, rowCount: 3 },
];

function findGridShape(tileCount) {
    return GRID_SHAPES.find(({ columnCount, rowCount }) => columnCount * rowCount >= tileCount);
}

export default function TileGrid() {
    const { isWide } = useLayout();
    const { displayUnit } = usePool();
    const status = useStatus();
    const favouritesQuery = useFavourites();

    function renderTiles(favourites) {
        if (favourites.length === 0) {
            return <EmptyState icon={StarIcon} title={t('lock.emptyTitle')} message={t('lock.emptyMessage')} />;
        }
        const tiles = resolveTiles(favourites, status, displayUnit);
        return (
            <Grid gap={SPACING.md} {...(isWide ? findGridShape(tiles.length) : { columnCount: 2 })}>
                {tiles.map((tile) => {
                    const TileComponent = TILE_COMPONENTS[tile.type];
                    return <TileComponent key={tile.id} tile={tile} canControl={status.canControl} />;
                })}
            </Grid>
        );
    }

    return <QueryState query={favouritesQuery}>{renderTiles}</QueryState>;
}
