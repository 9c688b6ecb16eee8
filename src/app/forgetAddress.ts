/** On a phone a new navigator starts at Home anyway. */
export function forgetAddress(): void {}
