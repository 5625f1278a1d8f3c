import { isDeepStrictEqual } from 'node:util';
import { Op } from 'sequelize';

function showsController(link, controller) {
    return link.principal.controllerId === controller.id;
}

/**
 * Holds the open tablet links and chooses one for a controller.
 *
 * Two homes on one account can use the same private address, so a tablet's location matters. The only evidence of it
 * is `homeControllerId`, the controller chosen when the tablet was linked, whichever one it shows now.
 */
export function createTabletRouter({ KioskDevice }) {
    const linksByAccountId = new Map();
    const targetsByLink = new WeakMap();

    function listLinks(accountId) {
        return linksByAccountId.get(accountId) ?? [];
    }

    function removeLink(link) {
        const { accountId } = link.principal;
        const remainingLinks = listLinks(accountId).filter((other) => other !== link);
        if (remainingLinks.length > 0) {
            linksByAccountId.set(accountId, remainingLinks);
        } else {
            linksByAccountId.delete(accountId);
        }
    }

    /** Replaces the kiosk's earlier link, whose connection may be dead without having timed out yet. */
    function addLink(link) {
        const { accountId, kioskId } = link.principal;
        const earlierLink = listLinks(accountId).find(({ principal }) => principal.kioskId === kioskId);
        earlierLink?.close();
        linksByAccountId.set(accountId, [...listLinks(accountId), link]);
        link.signal.addEventListener('abort', () => removeLink(link));
    }

    /** Tells the account's tablets what they may dial. The map holds every controller, with null where no tablet may. */
    function publishTargets(accountId, targetsByControllerId) {
        for (const link of listLinks(accountId)) {
            targetsByLink.set(link, targetsByControllerId);
            link.sendTargets([...targetsByControllerId.values()].filter(Boolean));
        }
    }

    /** A tablet that was switched between two controllers with one address may have been linked to the wrong one. */
    function isHomeAmbiguous(link) {
        const { controllerId, homeControllerId } = link.principal;
        const targets = targetsByLink.get(link);
        return (
            controllerId !== homeControllerId &&
            isDeepStrictEqual(targets.get(controllerId), targets.get(homeControllerId))
        );
    }

    function listHomeLinks({ id, accountId }) {
        return listLinks(accountId).filter((link) => link.principal.homeControllerId === id && !isHomeAmbiguous(link));
    }

    async function hasHomeKiosk({ id, accountId }, excludedKioskIds = []) {
        const where = { accountId, homeControllerId: id, id: { [Op.notIn]: excludedKioskIds } };
        return (await KioskDevice.count({ where })) > 0;
    }

    function isTargetUnique(link, target) {
        return [...targetsByLink.get(link).values()].filter((other) => isDeepStrictEqual(other, target)).length === 1;
    }

    function hasHomeController(link) {
        return targetsByLink.get(link).has(link.principal.homeControllerId);
    }

    /**
     * Returns the `links` that may carry the controller, and `isAtHome`: whether they are taken to be on its network,
     * so that a failure to connect is the controller's and not the result of a missing tablet.
     */
    async function findCandidates(controller, target) {
        const homeLinks = listHomeLinks(controller);
        if (homeLinks.length > 0) {
            return { links: homeLinks, isAtHome: true };
        }
        const otherLinks = listLinks(controller.accountId).filter((link) => isTargetUnique(link, target));
        if (otherLinks.length === 0 || (await hasHomeKiosk(controller))) {
            // A controller that was removed from the account may still answer at `target` in its tablet's home.
            return { links: otherLinks.filter(hasHomeController), isAtHome: false };
        }
        const isShown = otherLinks.some((link) => showsController(link, controller));
        return { links: otherLinks, isAtHome: controller.wasReached || isShown };
    }

    /** True if no tablet outside `kioskIds` is known to reach the controller. `activeLink` is unset while offline. */
    async function dependsOnKiosks(controller, activeLink, kioskIds) {
        const isRemaining = (link) => !kioskIds.includes(link.principal.kioskId);
        if (activeLink) {
            const standbyLinks = listHomeLinks(controller).filter((link) => showsController(link, controller));
            return ![activeLink, ...standbyLinks].some(isRemaining);
        }
        return !(await hasHomeKiosk(controller, kioskIds));
    }

    return { addLink, publishTargets, findCandidates, dependsOnKiosks };
}
