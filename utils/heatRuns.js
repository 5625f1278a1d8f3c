/** Returns the run of `body` if the schedule with `scheduleId` started it, otherwise null. */
export function findScheduleRun(scheduleId, body) {
    return body.heatRun?.scheduleId === scheduleId ? body.heatRun : null;
}

/** Returns the schedule of `body` that is due first, else one of its paused schedules, else undefined. */
export function findNextSchedule(schedules, body) {
    const bodySchedules = schedules.filter((schedule) => schedule.bodyId === body.id);
    const plannedSchedules = bodySchedules.filter((schedule) => schedule.enabled && schedule.estimate);
    plannedSchedules.sort((first, second) => Date.parse(first.estimate.readyAt) - Date.parse(second.estimate.readyAt));
    return plannedSchedules[0] ?? bodySchedules[0];
}

export function hasHeater(body) {
    return body.heaterModes.length > 0;
}
