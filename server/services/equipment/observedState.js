// The observed state is the latest snapshot plus what only history can tell: the last live water reading, equipment
// that has disappeared, and why heat is on. It is stored, so that it survives a restart.

function getWaterReading(previousBody, body, { now, readingDelayMs }) {
    const circulatingSince = body.circulating ? (previousBody?.circulatingSince ?? now) : null;
    const waterTempLive =
        body.waterTemp !== null && circulatingSince !== null && now - circulatingSince >= readingDelayMs;
    return {
        circulatingSince,
        waterTempLive,
        waterTemp: waterTempLive ? body.waterTemp : (previousBody?.waterTemp ?? null),
        waterTempAt: waterTempLive ? now : (previousBody?.waterTempAt ?? null),
    };
}

function isHeatEnabled(body) {
    return body.on && (body.heaterMode ?? 'off') !== 'off';
}

/** The cause is whoever last changed a value that lets the heater fire. A pool that resumes keeps its earlier cause. */
function getHeatCause(previousBody, body, { now, sideEffectKind, getChangeOrigin }) {
    const earlierCause = previousBody?.heatCause ?? (sideEffectKind === body.kind ? previousBody?.lastHeatCause : null);
    const hasChangedByField = {
        on: !earlierCause && !previousBody?.on,
        heaterMode: previousBody?.heaterMode !== body.heaterMode,
        setpoint: !previousBody?.heating && body.setpoint > (previousBody?.setpoint ?? Infinity),
    };
    const changedFields = Object.keys(hasChangedByField).filter((field) => hasChangedByField[field]);
    if (earlierCause && changedFields.length === 0) {
        return earlierCause;
    }
    const { actor, source } = getChangeOrigin(body, changedFields);
    const causeBeforeRun = earlierCause?.source === 'schedule' ? earlierCause.causeBeforeRun : earlierCause;
    return { actor, source, at: now, ...(source === 'schedule' && { causeBeforeRun }) };
}

function appendMissingItems(items, previousItems, missingValues) {
    const reportedKeys = new Set(items.map(({ key }) => key));
    const missingItems = previousItems.filter(({ key }) => !reportedKeys.has(key));
    return [...items, ...missingItems.map((item) => ({ ...item, ...missingValues, on: false, missing: true }))];
}

const NOT_CIRCULATING = { circulatingSince: null, waterTempLive: false };

export const EMPTY_OBSERVED_STATE = {
    model: null,
    identity: null,
    tempUnit: 'F',
    airTemp: null,
    serviceMode: false,
    freezeProtection: false,
    sharedEquipment: false,
    themeScope: 'circuit',
    notice: null,
    lastSeenAt: null,
    spaSwitchedAt: null,
    isPoolDisplaced: false,
    bodies: [],
    circuits: [],
};

export function findBodyOfKind(state, kind) {
    return state.bodies.find((body) => body.kind === kind && !body.missing);
}

/** `context` holds `now`, `readingDelayMs`, `sideEffectKind` and `getChangeOrigin(body, changedFields)`. */
export function applySnapshot(previousState, snapshot, context) {
    const bodies = snapshot.bodies.map((body) => {
        const previousBody = previousState.bodies.find(({ key }) => key === body.key);
        const heatCause = isHeatEnabled(body) ? getHeatCause(previousBody, body, context) : null;
        const lastHeatCause = heatCause ?? previousBody?.lastHeatCause ?? null;
        return { ...body, ...getWaterReading(previousBody, body, context), heatCause, lastHeatCause };
    });
    return {
        ...snapshot,
        lastSeenAt: context.now,
        bodies: appendMissingItems(bodies, previousState.bodies, {
            ...NOT_CIRCULATING,
            heating: false,
            heatCause: null,
        }),
        circuits: appendMissingItems(snapshot.circuits, previousState.circuits),
    };
}

/** The pump may stop while the controller is out of sight, so readings must earn their live state again. */
export function markOffline(state) {
    return { ...state, bodies: state.bodies.map((body) => ({ ...body, ...NOT_CIRCULATING })) };
}
