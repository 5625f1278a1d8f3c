export function clampValue(value, min, max) {
    return Math.min(max, Math.max(min, value));
}

export function getSum(items, getValue = (item) => item) {
    return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function getMean(items, getValue) {
    return getSum(items, getValue) / items.length;
}

export function roundToTenth(value) {
    return Math.round(value * 10) / 10;
}
