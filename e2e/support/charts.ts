import { expect } from './test';

export const plot = (page) => page.getByRole('img', { name: / chart, / });

/** Figures such as "Average: 96 mg/dL". The first of a name is the one under the chart. */
export async function expectFigures(scope, figures) {
  for (const figure of figures) {
    const name = new RegExp(`^${figure.split(':')[0]}: `);
    await expect(scope.getByRole('group', { name }).first()).toHaveAccessibleName(figure);
  }
}
