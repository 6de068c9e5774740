/** A phone runs one copy of the app. */
export async function becomeSoleInstance(_onWait: () => void): Promise<void> {}
