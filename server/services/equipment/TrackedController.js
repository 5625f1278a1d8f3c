import { AppError } from '../../../common/AppError.js';
import { CONTROLLER_ORIGIN } from '../activity.js';
import { ChangeAttribution } from './ChangeAttribution.js';
import { normalizeChanges } from './changeRules.js';
import { applySnapshot, EMPTY_OBSERVED_STATE, findBodyOfKind, markOffline } from './observedState.js';
import { trackSharedPump } from './sharedPump.js';
import { buildStatus } from './statusView.js';

/**
 * One stored controller in memory: it turns its session's snapshots into a status, and changes into commands.
 * Emits on `events`, with itself as the first argument: `status` (previousStatus), `command` (change, origin, outcome)
 * and `externalChange` (change).
 */
export class TrackedController {
    /** What clients see. */
    status;
    /** The observed state, which also holds the drivers' fields that clients do not see. */
    state;
    inventory;
    record;
    session = null;
    #dependencies;
    #connection = { online: false, offlineReason: 'connecting', route: null };
    #attribution = new ChangeAttribution();
    #slowChanges = new Set();
    #heatRuns = new Map();
    #isRegistering = false;
    #hasObservedSnapshot = false;

    /** `dependencies` holds `events`, `clock`, `tasks`, `refineOfflineReason` and `readingDelayMs`. */
    constructor(record, inventory, dependencies) {
        this.record = record;
        this.inventory = inventory;
        this.#dependencies = dependencies;
        this.state = markOffline(record.observedState ?? EMPTY_OBSERVED_STATE);
        this.status = this.#buildStatus();
    }

    get id() {
        return this.record.id;
    }

    get accountId() {
        return this.record.accountId;
    }

    get timeZone() {
        return this.record.timeZone;
    }

    replaceSession(session) {
        this.session?.stop();
        this.session = session;
        this.#handleOffline('connecting');
        session.on('snapshot', () => this.processSnapshot());
        session.on('offline', (reason) => this.#handleOffline(this.#dependencies.refineOfflineReason(this, reason)));
        session.start();
    }

    findTarget(targetType, targetId) {
        return (targetType === 'body' ? this.status.bodies : this.status.circuits).find(({ id }) => id === targetId);
    }

    /** True while a command may still change the target. */
    hasRecentCommand(targetType, targetId) {
        return Boolean(this.#attribution.findCommand(targetType, this.inventory.getKey(targetType, targetId)));
    }

    /** Validates and clamps a request. Returns `{ targetType, target, changes }` for submitChange. */
    prepareChange(targetType, targetId, requestedChanges) {
        const target = this.findTarget(targetType, targetId);
        if (!target) {
            throw new AppError('not_found');
        }
        return { targetType, target, changes: normalizeChanges(target, requestedChanges, this.state.tempUnit) };
    }

    /** Returns the promises `sent` and `outcome` (`{ result, code }`). Throws an AppError if it cannot be sent now. */
    submitChange(change, { origin, onProgress }) {
        const { targetType, target, changes } = change;
        const command = { targetType, key: this.inventory.getKey(targetType, target.id), changes };
        const submission = this.session.submit(command, (timeoutMs) => {
            this.#slowChanges.add(change);
            this.publishStatus();
            onProgress?.(timeoutMs);
        });
        this.#attribution.trackCommand({ ...command, origin }, submission.outcome);
        submission.outcome.then(() => this.#slowChanges.delete(change) && this.publishStatus());
        this.#dependencies.events.emit('command', this, change, origin, submission.outcome);
        return submission;
    }

    setHeatRun(bodyId, runView) {
        this.#heatRuns.set(bodyId, runView);
        this.publishStatus();
    }

    publishStatus() {
        const previousStatus = this.status;
        this.status = this.#buildStatus();
        this.#dependencies.events.emit('status', this, previousStatus);
    }

    /** Applies the session's latest snapshot, first storing any equipment that it reports for the first time. */
    processSnapshot() {
        const { snapshot } = this.session;
        if (!snapshot || this.#isRegistering) {
            return;
        }
        if (this.inventory.coversSnapshot(snapshot)) {
            this.#observeSnapshot(snapshot);
        } else {
            this.#dependencies.tasks.track('register equipment', this.#registerEquipment(snapshot));
        }
    }

    async #registerEquipment(snapshot) {
        this.#isRegistering = true;
        try {
            await this.inventory.registerEquipment(snapshot);
        } catch (error) {
            // No snapshot can be applied until this succeeds, so the old values must not look live.
            this.#handleOffline('syncing');
            throw error;
        } finally {
            this.#isRegistering = false;
        }
        this.processSnapshot();
    }

    #observeSnapshot(snapshot) {
        const { clock, events, readingDelayMs } = this.#dependencies;
        const now = clock.now();
        const poolCommand = this.#attribution.findCommand('body', findBodyOfKind(snapshot, 'pool')?.key);
        const requestedPoolOn = poolCommand?.isPending ? poolCommand.changes.on : undefined;
        const { sideEffectKind, ...pumpState } = trackSharedPump(this.state, snapshot, { now, requestedPoolOn });
        const externalChanges = this.#attribution.findExternalChanges(this.state, snapshot, {
            sideEffectKind,
            // Circuit states are saved lazily, so after a restart the stored ones may be out of date.
            includeCircuits: this.#hasObservedSnapshot,
        });
        const getChangeOrigin = (body, fields) => this.#getChangeOrigin(body, fields);
        const context = { now, readingDelayMs, sideEffectKind, getChangeOrigin };
        this.state = { ...applySnapshot(this.state, snapshot, context), ...pumpState };
        this.#hasObservedSnapshot = true;
        this.#connection = { online: true, offlineReason: null, route: this.session.route };
        this.publishStatus();
        for (const { targetType, key, changes } of externalChanges) {
            const target = this.findTarget(targetType, this.inventory.getRow(targetType, key).id);
            events.emit('externalChange', this, { targetType, target, changes });
        }
    }

    #getChangeOrigin(body, fields) {
        const causes = fields.map((field) => this.#attribution.findCause({ targetType: 'body', target: body, field }));
        return causes.find(Boolean)?.origin ?? CONTROLLER_ORIGIN;
    }

    #handleOffline(offlineReason) {
        this.state = markOffline(this.state);
        this.#connection = { ...this.#connection, online: false, offlineReason };
        this.publishStatus();
    }

    #buildStatus() {
        return buildStatus({
            record: this.record,
            state: this.state,
            inventory: this.inventory,
            connection: this.#connection,
            changingTargetIds: new Set([...this.#slowChanges].map(({ target }) => target.id)),
            heatRuns: this.#heatRuns,
            now: this.#dependencies.clock.now(),
        });
    }
}
