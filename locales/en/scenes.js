export const scenes = {
    list: {
        title: 'Scenes',
        create: 'Save current setup',
        edit: 'Edit scene',
        emptyTitle: 'No scenes yet',
        emptyMessage:
            'Set the water, lights and features as you like them, then save that setup to bring it back with one tap.',
        cannotCreate: 'A scene needs at least one piece of equipment that is not hidden.',
        selectTitle: 'Choose a scene to edit',
    },
    run: 'Run %{name}',
    itemCount: { one: '1 item', other: '%{count} items' },
    missingCount: {
        one: '1 item is no longer on the pool system',
        other: '%{count} items are no longer on the pool system',
    },
    partialFailure: { one: '1 item failed: %{names}', other: '%{failedCount} of %{count} items failed: %{names}' },
    itemsTitle: 'What this scene sets',
    capturedHint: 'Taken from your pool just now. Untick anything that the scene should leave alone.',
    lastKnownHint: 'Taken from your pool’s last known state. Untick anything that the scene should leave alone.',
    itemsHint: 'Ticked items are set in this order.',
    recapture: 'Update from current setup',
    include: 'Include %{name}',
    turnsOn: 'Turns on',
    turnsOff: 'Turns off',
    unchanged: 'Left as it is',
    keepTheme: 'Keep its colour',
    delete: {
        label: 'Delete',
        title: 'Delete “%{name}”?',
        message: 'The scene is removed from every wall panel and phone.',
    },
};
