// Controllers report no icons or colours, so these are chosen from the item's kind and name.
import * as Icons from '../constants/icons';
import { COLORS } from '../constants/theme';

const CIRCUIT_ICONS = [
    [/blower|air\b/i, Icons.WindIcon],
    [/clean|sweep|vac/i, Icons.CleanerIcon],
    [/spill|edge|slide/i, Icons.WavesIcon],
    [/deck|laminar|bubbler/i, Icons.DropletIcon],
    [/jet|pump|speed/i, Icons.FanIcon],
    [/fall|fountain|sheer|water/i, Icons.DropletsIcon],
    [/fire|heat/i, Icons.FlameIcon],
];
const CIRCUIT_KIND_ICONS = { feature: Icons.DropletsIcon, pump: Icons.FanIcon, aux: Icons.PlugIcon };
const SCENE_ICONS = [
    [/\boff\b|away/i, Icons.PowerIcon],
    [/party|birthday/i, Icons.PartyIcon],
    [/evening|night|moon/i, Icons.MoonIcon],
    [/morning|sun|dawn/i, Icons.SunriseIcon],
    [/dinner|lunch|bbq/i, Icons.DiningIcon],
    [/swim|laps/i, Icons.WavesIcon],
    [/clean/i, Icons.CleanerIcon],
];
const BODY_ICONS = { pool: Icons.WavesIcon, spa: Icons.SpaIcon };

function findIconByName(rules, name) {
    return rules.find(([pattern]) => pattern.test(name))?.[1];
}

/** Returns `{ icon, accent }`. Callers apply `accent` only while the item is active. */
export function getCircuitAppearance({ kind, name }) {
    if (kind === 'light') {
        return { icon: Icons.LightIcon, accent: COLORS.light };
    }
    return { icon: findIconByName(CIRCUIT_ICONS, name) ?? CIRCUIT_KIND_ICONS[kind], accent: COLORS.water };
}

export function getSceneAppearance({ name }) {
    return { icon: findIconByName(SCENE_ICONS, name) ?? Icons.SceneIcon, accent: COLORS.scene };
}

export const HEAT_APPEARANCE = { icon: Icons.FlameIcon, accent: COLORS.heat };

export function getBodyAppearance({ kind, on, heating }) {
    return on && heating ? HEAT_APPEARANCE : { icon: BODY_ICONS[kind], accent: COLORS.water };
}
