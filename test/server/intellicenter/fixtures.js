import { intelliCenterDriver } from '../../../server/drivers/intellicenter/index.js';
import { createDriverHarness, NO_POLLING } from './driverHarness.js';
import { FAST_TIMING } from './fastTiming.js';
import { startReplayPanel } from './replayPanel.js';

const BODY = { OBJTYP: 'BODY', STATUS: 'OFF', HEATER: '00000', HTSRC: '00000', MODE: '1', HTMODE: '0' };
const CIRCUIT = { OBJTYP: 'CIRCUIT', STATUS: 'OFF', FEATR: 'OFF', FREEZE: 'OFF', TIME: '720', USE: 'WHITER' };
// None of these ids is the typical one, so that the tests also show that the driver discovers them.
const DEFAULT_OBJECTS = {
    _SYS: { OBJTYP: 'SYSTEM', MODE: 'ENGLISH', SERVICE: 'AUTO', VER: 'IC: 3.008 , ICWEB:2021-10-19 1.007' },
    _AIR: { OBJTYP: 'SENSE', SUBTYP: 'AIR', SOURCE: '70', PROBE: '72' },
    _FRZ: { OBJTYP: 'CIRCUIT', SUBTYP: 'FRZ', SNAME: 'Freeze', STATUS: 'OFF' },
    BPOOL: { ...BODY, SUBTYP: 'POOL', LSTTMP: '75', LOTMP: '82', FILTER: 'CPOOL', SHARE: 'BSPA' },
    BSPA: { ...BODY, SUBTYP: 'SPA', LSTTMP: '90', LOTMP: '100', FILTER: 'CSPA', SHARE: 'BPOOL' },
    CPOOL: { ...CIRCUIT, SUBTYP: 'POOL', SNAME: 'Pool' },
    CSPA: { ...CIRCUIT, SUBTYP: 'SPA', SNAME: 'Spa' },
    CLIGHT: { ...CIRCUIT, SUBTYP: 'INTELLI', SNAME: 'Light' },
    CBLOWER: { ...CIRCUIT, SUBTYP: 'GENERIC', SNAME: 'Blower' },
    HGAS: { OBJTYP: 'HEATER', SUBTYP: 'GENERIC', BODY: 'BPOOL BSPA' },
};

export const { startDriver, connectDriver, readSnapshot } = createDriverHarness(intelliCenterDriver, FAST_TIMING);

export function createHeater(subtype) {
    return { ...DEFAULT_OBJECTS.HGAS, SUBTYP: subtype };
}

/** Starts a replay panel on the default objects, with the parameters in `overrides` merged in by object id. */
export function startPanel(overrides = {}) {
    const ids = Object.keys({ ...DEFAULT_OBJECTS, ...overrides });
    return startReplayPanel(Object.fromEntries(ids.map((id) => [id, { ...DEFAULT_OBJECTS[id], ...overrides[id] }])));
}

export async function readPanel(overrides) {
    return readSnapshot(await startPanel(overrides));
}

/** Connects a session to a replay panel. It does not poll unless `timing` says so. */
export async function connectToPanel(t, { overrides, timing } = {}) {
    const panel = await startPanel(overrides);
    return { panel, session: await connectDriver(t, panel, { timing: { ...NO_POLLING, ...timing } }) };
}
