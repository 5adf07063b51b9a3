// A browser runs nothing of the app once its tab is closed.

export async function startBackgroundChecks() {}

export async function stopBackgroundChecks() {}
