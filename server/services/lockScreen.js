import { AppError } from '../../common/AppError.js';
import { getLockScreenOrigin } from './activity.js';

export function createLockScreenService({ equipment, favourites, commands, sceneRunner, heat }) {
    async function runTile(principal, { type, id, on }) {
        const item = await favourites.getTileItem(principal, type, id);
        const controller = equipment.getController(principal, principal.controllerId);
        const origin = getLockScreenOrigin(principal);
        if (type === 'scene') {
            return sceneRunner.runScene(controller, item, origin);
        }
        if (type === 'heatSchedule') {
            return heat.runTile(controller, item, { origin, on: on ?? true });
        }
        if (on === undefined) {
            throw new AppError('change_required', { field: 'on' });
        }
        const { outcome } = await commands.relayCommand(
            controller,
            { targetType: 'circuit', targetId: id, on },
            origin,
        );
        return outcome;
    }

    return { runTile };
}
