import { rs485Driver } from '../../../server/drivers/prologic/index.js';
import { PanelMemory } from '../../../server/drivers/prologic/panel/PanelMemory.js';
import { PanelState } from '../../../server/drivers/prologic/panel/PanelState.js';
import { buildHeaterSettings, buildSnapshot } from '../../../server/drivers/prologic/panel/snapshot.js';

/** Returns the driver's panel model with production timing, and functions that feed it without a wire. */
export function createPanelState() {
    const context = {
        memory: {},
        saveMemory: () => {},
        signal: new AbortController().signal,
        address: { isRs485: true },
        options: {},
    };
    const panel = new PanelState(new PanelMemory(context), rs485Driver.timing);
    return {
        context,
        panel,
        showPage: (firstLine, secondLine = '') => panel.observeReading({ lines: [firstLine, secondLine], outputs: [] }),
        showLeds: (leds) => panel.observeReading({ leds: { pool: 'off', spa: 'off', ...leds }, outputs: [] }),
        getSnapshot: () => buildSnapshot(panel, buildHeaterSettings(panel), context),
    };
}
