export const connection = {
    online: 'Online',
    offline: 'Offline',
    networkTitle: 'No connection',
    networkDetail: 'Showing the last known values. Reconnecting…',
    unavailableTitle: 'Not available offline',
    unavailableMessage: 'This loads by itself when the connection is back.',
    offlineSince: 'Pool system offline since %{time}',
    neverSeen: 'Pool system not reached yet',
    lastSeenOn: 'That was on %{day}.',
    lastContact: 'Last contact: %{time}.',
    titles: {
        connecting: 'Connecting to the pool system…',
        waiting_for_tablet: 'Waiting for your wall tablet',
        tablet_offline: 'The wall tablet is offline',
    },
    reasons: {
        connecting: 'This usually takes a few seconds.',
        unreachable: 'Check its power, its network connection and its address.',
        wrong_password: 'It refused the password. Check the ScreenLogic password entered for it.',
        wrong_device: 'A different controller now answers at its address. Check the address entered for it.',
        syncing: 'Its gateway is still reading from the control panel. Give it a minute.',
        address_in_use: 'Another pool system is already connected at this address.',
        address_not_allowed:
            'Lanai cannot use this address. Enter its IP address on your home network, such as 192.168.1.50.',
        waiting_for_tablet:
            'The pool connects once the Lanai app on a tablet in its network is linked. A web browser cannot make that connection.',
        tablet_offline: 'Lanai reaches the pool through it. Check that it is on, on Wi-Fi and showing Lanai.',
    },
    serviceMode: { title: 'Service mode', detail: 'Someone may be working on the equipment, so the controls are off.' },
    freezeProtection: {
        title: 'Freeze protection is on',
        detail: 'The pool system is running equipment to protect the pipes.',
    },
    notices: {
        check_system: { title: 'The pool system says “Check System”', detail: 'Its own display has the details.' },
        power_cycle: {
            title: 'The pool system is ignoring commands',
            detail: 'Switch its network adapter off and on again.',
        },
    },
};
