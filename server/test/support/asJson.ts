/** A record as it travels: without the fields that are undefined. */
export const asJson = (value) => JSON.parse(JSON.stringify(value));
