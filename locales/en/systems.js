const OMNI_ADDRESS_HINT =
    'Its IP address is in the network settings on its touchscreen, and in your router’s device list.';

export const systems = {
    title: 'Pool systems',
    add: 'Add pool system',
    switch: 'Switch pool system',
    emptyTitle: 'Connect your pool',
    emptyMessage: 'Lanai works with the Pentair or Hayward controller that you already have.',
    chooseProduct: 'Which controller runs your pool? Its name is on the box beside the pump.',
    families: {
        familyA_native: {
            name: 'Pentair IntelliCenter',
            description: 'On your network by cable or Wi-Fi',
            addressHint:
                'Its IP address is in the network settings on its control panel, and in your router’s device list.',
        },
        familyA_gateway: {
            name: 'Pentair EasyTouch or IntelliTouch',
            description: 'With a ScreenLogic adapter',
            addressHint:
                'Look for “Pentair” in your router’s device list to find the ScreenLogic adapter’s IP address.',
        },
        familyB_standard: {
            name: 'Hayward OmniLogic',
            description: 'The full-size Omni controller',
            addressHint: OMNI_ADDRESS_HINT,
        },
        familyB_compact: {
            name: 'Hayward OmniHub or OmniPL',
            description: 'The compact Omni controllers',
            addressHint: OMNI_ADDRESS_HINT,
        },
        familyB_legacy: {
            name: 'Hayward ProLogic or AquaLogic',
            description: 'With AquaConnect or an RS-485 adapter',
            addressHint:
                'AquaConnect’s IP address is in your router’s device list. For an RS-485 adapter, enter rs485://address:port.',
        },
    },
    namePlaceholder: 'For example, Back garden',
    address: 'Address',
    addressPlaceholder: 'For example, 192.168.1.40',
    password: 'ScreenLogic password',
    passwordHint: 'Leave it empty if you have not set one.',
    keepPasswordHint: 'Leave it empty to keep the saved one.',
    timeZone: 'Time zone',
    timeZoneHint: 'Where the pool is. Type a city to search.',
    hasSpa: 'It has a spa',
    outputs: 'Installed outputs',
    outputNames: { lights: 'Lights', aux: 'Aux %{number}', valve: 'Valve %{number}' },
    keyFrame: 'Press keys as',
    keyFrames: { remote: 'Wired remote', local: 'Main keypad', wireless: 'Wireless remote' },
    keyFrameHint: 'Change this only if the controller ignores commands.',
    test: 'Test connection',
    testDuration: 'An older controller can take over a minute.',
    found: 'Found your pool system',
    notFound: 'Could not connect',
    circuitCount: { one: '1 light or feature', other: '%{count} lights and features' },
    saveForTablet: 'Save it now. It connects through the Lanai app on your wall tablet, in the pool’s network.',
    acceptDevice: {
        label: 'Use the new controller',
        title: 'Use the new controller?',
        message:
            'Do this only if you replaced the controller. If it just has a new address, change the address instead.',
    },
    remove: {
        label: 'Remove',
        title: 'Remove %{name}?',
        message:
            'Its smart heat ends, its scenes, schedules and history are deleted, and its wall panels are signed out.',
    },
};
