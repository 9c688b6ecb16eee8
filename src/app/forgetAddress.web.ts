/** A new navigator starts at the page's address, which still names the last person's screen. */
export function forgetAddress(): void {
  window.history.replaceState(null, '', '/');
}
