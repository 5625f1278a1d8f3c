import { ConnectionError, RequestTimeoutError } from '../errors.js';
import { IdleRound } from './IdleRound.js';
import { buildHeaterSettings, buildSnapshot } from './panel/snapshot.js';

/** Watches one round of idle pages without pressing a key, then publishes one snapshot. */
export async function probePanel(context, panel, openKeypad) {
    const { timing } = context;
    const idleRound = new IdleRound();
    const deadline = performance.now() + timing.idleRoundTimeoutMs;
    const keypad = await openKeypad(context, (readings) => {
        for (const reading of readings) {
            panel.observeReading(reading);
            idleRound.observePanel(panel);
        }
    });
    await keypad.checkLink();
    try {
        while (!idleRound.isComplete && !panel.isInService && performance.now() < deadline) {
            await keypad.checkLink(timing.quietTimeoutMs);
        }
    } catch (error) {
        // The panel has answered, so a link that then ends or goes quiet still yields a snapshot.
        if (!(error instanceof ConnectionError || error instanceof RequestTimeoutError)) {
            throw error;
        }
    }
    // With the menu closed, the idle pages are the only evidence of a heater.
    context.publishSnapshot(buildSnapshot(panel, buildHeaterSettings(panel, panel.listedHeatSources), context));
}
