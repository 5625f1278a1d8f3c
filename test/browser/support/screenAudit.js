import path from 'node:path';
import { expect, test } from '@playwright/test';
import axe from 'axe-core';
import { VIEWPORTS } from './devices.js';

const MIN_TARGET_SIZE = 48;
const AXE_OPTIONS = { runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'], resultTypes: ['violations'] };

/** Runs in the page. Lists controls under `minTargetSize`, and text or controls cut off by anything but scrolling. */
function listLayoutProblems(minTargetSize) {
    const CONTROL_SELECTOR = 'button, input, select, [role=button], [role=switch], [role=radio], [role=checkbox]';
    const AXES = [
        { overflow: 'overflowX', start: 'left', end: 'right' },
        { overflow: 'overflowY', start: 'top', end: 'bottom' },
    ];
    const hasOwnText = (element) => [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
    const getName = (element) => element.ariaLabel ?? element.textContent;

    function isClipped(element, { overflow, start, end }) {
        const box = element.getBoundingClientRect();
        for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
            const mode = getComputedStyle(ancestor)[overflow];
            if (mode === 'auto' || mode === 'scroll') {
                return false;
            }
            const clipBox = ancestor.getBoundingClientRect();
            if (mode === 'hidden' && (box[start] < clipBox[start] - 1 || box[end] > clipBox[end] + 1)) {
                return true;
            }
        }
        return false;
    }

    function isTooSmall(element) {
        const { width, height } = element.getBoundingClientRect();
        return element.matches(CONTROL_SELECTOR) && Math.round(Math.min(width, height)) < minTargetSize;
    }

    const elements = [...document.querySelectorAll('#root *')].filter(
        (element) =>
            (hasOwnText(element) || element.matches(CONTROL_SELECTOR)) &&
            element.checkVisibility() &&
            !element.closest('[aria-hidden=true]'),
    );
    return [
        ...elements.filter(isTooSmall).map((element) => `Target too small: ${getName(element)}`),
        ...elements
            .filter((element) => AXES.some((axis) => isClipped(element, axis)))
            .map((element) => `Clipped: ${getName(element)}`),
    ];
}

export function findLayoutProblems(page) {
    return page.evaluate(listLayoutProblems, MIN_TARGET_SIZE);
}

export async function findAxeViolations(page) {
    if (!(await page.evaluate(() => 'axe' in window))) {
        await page.evaluate(axe.source);
    }
    return page.evaluate(async (options) => {
        const { violations } = await window.axe.run(document, options);
        return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    }, AXE_OPTIONS);
}

/** Runs in the page. Resolves once the fonts are loaded and the document is still for three frames. */
async function waitForStableDocument() {
    await document.fonts.ready;
    let previousHtml;
    for (let stableFrameCount = 0; stableFrameCount < 3;) {
        await new Promise(requestAnimationFrame);
        const html = document.body.innerHTML;
        const isAnimating = document.getAnimations().some(({ effect }) => effect.getTiming().iterations !== Infinity);
        stableFrameCount = html === previousHtml && !isAnimating ? stableFrameCount + 1 : 0;
        previousHtml = html;
    }
}

/** Returns `auditScreen(name, readyLocator)`, which checks the screen at each viewport of `deviceMode`. */
export function createScreenAuditor(page, deviceMode) {
    return async function auditScreen(name, readyLocator) {
        await expect(readyLocator).toBeVisible();
        await expect(page.getByRole('progressbar', { name: 'Loading…' })).toHaveCount(0);
        for (const viewport of VIEWPORTS[deviceMode].toReversed()) {
            const label = `${deviceMode}-${name}-${viewport.width}x${viewport.height}`;
            await test.step(label, async () => {
                await page.setViewportSize(viewport);
                await page.evaluate(waitForStableDocument);
                if (process.env.SCREENSHOT_DIRECTORY) {
                    await page.screenshot({ path: path.join(process.env.SCREENSHOT_DIRECTORY, `${label}.png`) });
                }
                expect.soft(await findLayoutProblems(page), label).toEqual([]);
            });
        }
        // A device mode has the same roles and labels at each of its sizes.
        expect.soft(await findAxeViolations(page), `${deviceMode}-${name}`).toEqual([]);
    };
}
