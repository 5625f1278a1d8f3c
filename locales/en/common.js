import { ERROR_MESSAGES } from '../../common/errorMessages';

export const common = {
    appName: 'Lanai',
    on: 'On',
    off: 'Off',
    ok: 'OK',
    save: 'Save',
    cancel: 'Cancel',
    close: 'Close',
    back: 'Back',
    done: 'Done',
    retry: 'Retry',
    name: 'Name',
    signOut: 'Sign out',
    createOne: 'Create one',
    loading: 'Loading…',
    running: 'Running…',
    loadFailed: 'Could not load this',
    increase: 'Increase %{label}',
    decrease: 'Decrease %{label}',
    showTyping: 'Show what I type',
    hideTyping: 'Hide what I type',
    minutes: '%{minutes} min',
    hours: '%{hours} h',
    hoursAndMinutes: '%{hours} h %{minutes} min',
    discardTitle: 'Discard your changes?',
    discardMessage: 'What you entered has not been saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
    crashTitle: 'Something went wrong',
    crashMessage: 'Lanai will be back in a moment. Your pool is not affected.',
};

export const navigation = {
    home: 'Home',
    scenes: 'Scenes',
    smartHeat: 'Smart heat',
    heat: 'Heat',
    guests: 'Guests',
    favourites: 'Favourites',
    activity: 'Activity',
    settings: 'Settings',
    account: 'Account',
    lock: 'Lock',
};

export const errors = {
    ...ERROR_MESSAGES,
    network: 'No connection. Check the network and try again.',
    pump_in_use: `${ERROR_MESSAGES.controller_timeout} The spa is using the pump, so try switching it off first.`,
    pin_mismatch: 'The two PINs differ. Start again.',
    billing_unavailable:
        'Purchases are not available in this version. Ask whoever runs your Lanai server to activate your subscription.',
    store_refused: 'The store refused the request.',
    subscription_expired: 'That subscription has expired.',
    nothing_to_restore: 'No active subscription was found.',
};
