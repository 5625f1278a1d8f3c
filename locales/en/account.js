export const settings = {
    display: 'Display',
    units: 'Temperature units',
    dim: 'Dim at night',
    dimHint: 'A touch wakes the lock screen',
    dimStartHour: 'Dim from',
    dimEndHour: 'Dim until',
    security: 'Access',
    autoLock: 'Auto-lock',
    autoLockHint: 'When left untouched',
    changePin: 'Change owner PIN',
    signOut: {
        label: 'Sign out',
        title: 'Sign out of this panel?',
        message:
            'Scenes, schedules and guests stay on your account. To use the panel again, sign in and set a new owner PIN.',
    },
    system: 'Pool system',
    switchController: 'Switch controller',
    circuits: 'Lights and features',
    circuitsHint: 'Rename or hide them',
    shown: 'Shown',
    hidden: 'Hidden',
    show: 'Show %{name}',
    rename: 'Rename %{name}',
    defaultNameHint: 'Leave it empty to use the controller’s name, “%{name}”.',
};

export const account = {
    favouritesHint: 'Tiles on the panel’s lock screen',
    activityHint: 'Changes and temperatures',
    kiosks: 'Wall panels',
    noKiosks: 'None yet. Open Lanai on a tablet and sign in with this account.',
    lastSeen: 'Last seen %{time}',
    neverSeen: 'Not seen yet',
    unlink: {
        label: 'Unlink',
        title: 'Unlink %{name}?',
        message:
            'It returns to the sign-in screen at once. A pool system that connects only through this tablet goes offline.',
    },
    preferences: 'Alerts and units',
    recentAlerts: 'Recent alerts',
    pushAlerts: 'Push alerts',
    emailAlerts: 'E-mail alerts',
    signIn: 'Sign-in',
    changePassword: 'Change password',
    currentPassword: 'Current password',
    passwordChanged: 'Password changed. Other phones are signed out.',
    signOut: {
        title: 'Sign out of this phone?',
        message: 'Wall panels and schedules keep running.',
        confirmLabel: 'Sign out',
    },
    deleteAccount: 'Delete account',
    deleteMessage:
        'This ends any smart heat, signs out every wall panel, and deletes your pool systems, scenes, schedules, guests and history. It cannot be undone. Cancel a store subscription in the store.',
    deleteSubmit: 'Delete everything',
};
