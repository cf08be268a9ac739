export function startSnapshots() {}
