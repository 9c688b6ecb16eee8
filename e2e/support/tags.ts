/** A row of the Tags screen, whose name goes on with the tag's count. */
export const tagRow = (page, name: string) =>
  page.getByRole('button', { name: new RegExp(`^${name}; [\\d,]+ readings? · `) });
