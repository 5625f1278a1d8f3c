/** Returns the run of `body`, with that schedule's `startedBy`, if the schedule is part of it. Otherwise null. */
export function findScheduleRun(scheduleId, { heatRun }) {
    const request = heatRun?.requests.findLast((candidate) => candidate.scheduleId === scheduleId);
    return request ? { ...heatRun, ...request } : null;
}

/** Returns the schedule that is due first, else a disabled one, else undefined. */
export function findNextSchedule(schedules) {
    const plannedSchedules = schedules.filter((schedule) => schedule.enabled && schedule.estimate);
    plannedSchedules.sort((first, second) => Date.parse(first.estimate.readyAt) - Date.parse(second.estimate.readyAt));
    return plannedSchedules[0] ?? schedules[0];
}

export function hasHeater(body) {
    return body.heaterModes.length > 0;
}
