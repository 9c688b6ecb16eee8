/** A browser has a rem of its own. */
export function usePhoneLook(): void {}
