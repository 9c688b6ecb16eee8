/** A page has no say in the browser's picture of its tab. */
export async function hideFromAppSwitcher(_hidden: boolean): Promise<void> {}
