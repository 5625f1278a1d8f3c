/** Sorts `{ from, to }` periods and joins those that overlap or are at most `maxGapMs` apart. */
export function mergePeriods(periods, maxGapMs = 0) {
    const mergedPeriods = [];
    for (const { from, to } of periods.toSorted((first, second) => first.from - second.from)) {
        const lastPeriod = mergedPeriods.at(-1);
        if (lastPeriod && from - lastPeriod.to <= maxGapMs) {
            lastPeriod.to = Math.max(lastPeriod.to, to);
        } else {
            mergedPeriods.push({ from, to });
        }
    }
    return mergedPeriods;
}
