import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { confirmDiscard } from './unsavedChanges';

/**
 * Tracks which of `items` is being edited. `open()` with no item edits a new one, for which `item` is null.
 * The editor closes when `controllerId` changes, since its form refers to that controller's equipment.
 */
export function useEditor(items = [], controllerId = null) {
    const [{ opened, openCount }, setState] = useState({ opened: null, openCount: 0 });
    const isOpen = opened !== null && opened.controllerId === controllerId;
    const openedItem = isOpen ? opened.item : null;

    function open(item = null) {
        if (!isOpen || !item || item.id !== openedItem?.id) {
            confirmDiscard(() => setState({ opened: { item, controllerId }, openCount: openCount + 1 }));
        }
    }

    function close() {
        // A save that settles late must not close an editor that was opened after it.
        setState((state) => (state.openCount === openCount ? { opened: null, openCount } : state));
    }

    // An item that is deleted on another device stays in its open form.
    const item = items.find(({ id }) => id === openedItem?.id) ?? openedItem;
    return { isOpen, item, formKey: openCount, open, close };
}

/** Calls `onCreate` once each time that the screen is opened with `?create=true`. */
export function useCreateParam(onCreate) {
    const { create } = useLocalSearchParams();
    const navigation = useNavigation();
    const handleCreate = useEffectEvent(onCreate);

    useEffect(() => {
        if (create) {
            navigation.setParams({ create: undefined });
            handleCreate();
        }
    }, [create, navigation]);
}
