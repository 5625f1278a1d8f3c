import { api } from '../services/apiClient';
import { usePoolList } from './poolList';
import { deleteItem, saveItem, useRun } from './resource';

const SCENES = { resource: 'scenes', path: '/scenes' };

export function useScenes() {
    return usePoolList(SCENES);
}

export function useSceneRun(id) {
    return useRun(() => api.postLongRunning(`${SCENES.path}/${id}/run`));
}

export function saveScene(scene) {
    return saveItem(SCENES, scene);
}

export function deleteScene(id) {
    return deleteItem(SCENES, id);
}
