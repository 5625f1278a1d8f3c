import { TabletLink } from '../equipment/transports/TabletLink.js';
import { getRecordTarget } from './transports.js';

// A kiosk offers once for each connection, and every offer makes the account's sessions redial.
export const MAX_OFFERS_PER_CONNECTION = 10;

/** Accepts the links that kiosks offer, and keeps each tablet's list of permitted addresses current. */
export function createTabletLinkService({ live, logger, transports, equipment }) {
    const { tabletRouter } = transports;

    function listTabletControllers(accountId) {
        const needsTablet = ({ record }) => !record.directEndpoint && getRecordTarget(record);
        return equipment.listAccountControllers(accountId).filter(needsTablet);
    }

    function publishTargets({ accountId }) {
        const entries = equipment
            .listAccountControllers(accountId)
            .map(({ id, record }) => [id, getRecordTarget(record)]);
        tabletRouter.publishTargets(accountId, new Map(entries));
    }

    function acceptOffer(socket) {
        const { accountId, kioskId } = socket.data.principal;
        tabletRouter.addLink(new TabletLink(socket));
        publishTargets({ accountId });
        logger.debug({ kioskId }, 'Tablet link offered');
        listTabletControllers(accountId).forEach(({ session }) => session.reconnectNow());
    }

    function listenForOffers(socket) {
        let offerCount = 0;
        socket.on('link:offer', () => {
            offerCount += 1;
            if (offerCount > MAX_OFFERS_PER_CONNECTION) {
                live.refuseSocket(socket, 'rate_limited');
            } else {
                acceptOffer(socket);
            }
        });
    }

    /** Returns the account's controllers that the server may be unable to reach once the kiosks are unlinked. */
    async function listDependentControllers(accountId, kioskIds) {
        const controllers = kioskIds.length > 0 ? listTabletControllers(accountId) : [];
        const results = await Promise.all(
            controllers.map((controller) =>
                tabletRouter.dependsOnKiosks(controller, transports.getActiveLink(controller), kioskIds),
            ),
        );
        return controllers.filter((_, index) => results[index]);
    }

    live.io.on('connection', (socket) => {
        if (socket.data.principal.kind === 'kiosk') {
            listenForOffers(socket);
        }
    });
    equipment.events.on('removed', publishTargets);
    equipment.events.on('status', (controller) => {
        // A new or edited controller reports `connecting` before its session dials.
        if (controller.status.controller.offlineReason === 'connecting') {
            publishTargets(controller);
        }
    });

    return { listDependentControllers };
}
