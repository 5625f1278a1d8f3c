export function createHeatService() {
    return { async start() {}, stop() {}, endAllRuns: async () => true };
}
