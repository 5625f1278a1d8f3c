export const lock = {
    unlock: 'Unlock',
    wake: 'Wake the screen',
    turningOn: 'Turning on',
    turningOff: 'Turning off',
    emptyTitle: 'No favourites yet',
    emptyMessage: 'The owner can put scenes, smart heat and devices here, for anyone to run with one tap.',
};

export const pin = {
    enterTitle: 'Enter your PIN',
    ownerTitle: 'Enter the owner PIN',
    chooseTitle: 'Choose an owner PIN',
    repeatTitle: 'Enter it once more',
    lengthHint: '%{min} to %{max} digits',
    digitsEntered: { zero: 'No digits entered', one: '1 digit entered', other: '%{count} digits entered' },
    deleteDigit: 'Delete digit',
    submit: 'Enter',
    lockout: 'Too many wrong tries. Try again in %{seconds} s.',
    forgot: 'Forgot PIN',
    resetTitle: 'Reset owner PIN',
    resetMessage: 'Guests: ask the owner for a new PIN. The owner can set a new one here.',
    accountPassword: 'Account password',
    newOwnerPin: 'New owner PIN',
    resetSubmit: 'Set PIN',
    changed: 'Owner PIN changed.',
};

export const favourites = {
    showOnLock: 'Show on lock screen',
    onLockScreen: 'On the lock screen',
    count: '%{used} of %{max}',
    views: { choose: 'Choose', order: 'Order' },
    groups: { scene: 'Scenes', heatSchedule: 'Smart heat', circuit: 'Devices' },
    types: { scene: 'Scene', heatSchedule: 'Smart heat', circuit: 'Device' },
    orderTitle: 'Tile order',
    dragHint: 'Drag by the handle',
    reorder: 'Reorder %{name}',
    moveUp: 'Move up',
    moveDown: 'Move down',
    emptyMessage: 'Switch on an item to put it on the lock screen, where anyone can run it without a PIN.',
};
