export function startIntents() {}
