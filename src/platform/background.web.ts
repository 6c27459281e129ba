// A closed page cannot run, so the web build refreshes only while it is open.

export function defineBackgroundRefresh(_work: () => Promise<void>): void {}

export async function startBackgroundRefresh(): Promise<void> {}
