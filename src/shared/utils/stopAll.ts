/** Joins the functions that stop some listeners into one. */
export const stopAll =
  (...stops: ((() => void) | undefined)[]): (() => void) =>
  () =>
    stops.forEach((stop) => stop?.());
