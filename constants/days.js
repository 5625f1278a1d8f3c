/** Day indexes in display order. 0 is Sunday. */
export const WEEK_DAYS = [1, 2, 3, 4, 5, 6, 0];

export const DAY_PATTERNS = { everyDay: [0, 1, 2, 3, 4, 5, 6], weekdays: [1, 2, 3, 4, 5], weekends: [0, 6] };
