import { createContext, useId, useLayoutEffect } from 'react';
import { create } from 'zustand';

/** A ref to the view behind all dialogs, which Android needs in order to blur it. */
export const BlurTargetContext = createContext(null);

const useDialogStore = create(() => ({ openIds: [] }));

export function useHasOpenDialog() {
    return useDialogStore(({ openIds }) => openIds.length > 0);
}

/** Registers the calling dialog while it is mounted, and returns whether a later dialog covers it. */
export function useIsDialogCovered() {
    const id = useId();

    useLayoutEffect(() => {
        useDialogStore.setState(({ openIds }) => ({ openIds: [...openIds, id] }));
        return () => useDialogStore.setState(({ openIds }) => ({ openIds: openIds.filter((openId) => openId !== id) }));
    }, [id]);

    return useDialogStore(({ openIds }) => openIds.slice(0, -1).includes(id));
}
