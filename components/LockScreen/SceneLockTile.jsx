import { useTileRun } from '../../hooks/favourites';
import { t } from '../../locales';
import LockTile from './LockTile';

const SUBTITLE_KEYS = { idle: 'favourites.types.scene', running: 'common.running', done: 'common.done' };

export default function SceneLockTile({ tile, canControl }) {
    const run = useTileRun(tile);
    return (
        <LockTile
            tile={tile}
            subtitle={t(SUBTITLE_KEYS[run.state])}
            hasAccentIcon
            runState={run.state}
            disabled={!canControl}
            onRun={run.start}
        />
    );
}
