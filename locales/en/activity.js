export const activity = {
    views: { log: 'Changes', temperatures: 'Temperatures' },
    logTitle: 'Who changed what',
    filter: 'Show',
    filters: { all: 'Everything', heat: 'Heat only' },
    showOlder: 'Show older',
    emptyTitle: 'Nothing yet',
    emptyMessage: 'Changes from the panel, the phone, smart heat and the controller are kept here for 90 days.',
    actions: {
        body: { set: '%{name} %{changes}' },
        circuit: { set: '%{name} %{changes}' },
        scene: { run: 'Scene “%{name}” run' },
        heat: {
            start: '%{name} heating to %{target} started',
            stop: '%{name} heating stopped',
            end: '%{name} heating ended',
            skip: 'Next %{name} heating skipped',
        },
    },
    changes: {
        on: 'turned on',
        off: 'turned off',
        value: 'set to %{value}',
        heaterModes: {
            off: 'heat turned off',
            heater: 'heater turned on',
            solar: 'solar heat turned on',
            heatpump: 'heat pump turned on',
        },
    },
    actors: {
        owner: 'Owner at %{device}',
        guest: '%{guest} at %{device}',
        lock: 'Lock screen of %{device}',
        phone: 'Owner on the phone',
        schedule: 'Smart heat',
        controller: 'At the controller',
    },
    unknownGuest: 'A guest',
    unknownDevice: 'a wall panel',
    results: {
        replaced: 'Replaced by a later change',
        failed: 'This did not work',
        timeout: 'Pool system did not respond',
    },
    failedItems: 'Failed: %{names}',

    historyTitle: 'Water and air',
    range: 'Period',
    ranges: { day: '24 hours', week: '7 days' },
    series: { pool: 'Pool', spa: 'Spa', air: 'Air', heating: 'Heating' },
    chartLabel: 'Chart of water and air temperatures, with the heating periods marked',
    noHistoryTitle: 'No readings yet',
    noHistoryMessage: 'Water is measured while it circulates. The chart fills in from then on.',
};

export const alerts = {
    title: 'Alerts',
    view: 'View',
    new: 'New',
    more: 'and %{count} more',
    emptyTitle: 'No alerts',
    emptyMessage: 'Lanai tells you here when heating fails, heat is left on or someone keeps guessing PINs.',
};
