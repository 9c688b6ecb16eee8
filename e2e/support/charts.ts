import { expect } from './test';

/** The lanes of the main chart. */
export const plot = (page) => page.getByTestId('chart').getByRole('img', { name: / chart, / });

/** Where the dots are drawn on the page, from left to right. Each colour's dots are one path. */
export function dotsIn(lanes) {
  return lanes.locator('path[data-testid$="-shapes"]').evaluateAll((paths) =>
    paths
      .flatMap((path) => {
        const { x, y } = path.ownerSVGElement.getBoundingClientRect();
        const centres = [...path.getAttribute('d').matchAll(/M(\S+) ([\d.]+)m/g)];
        return centres.map((centre) => ({ x: x + Number(centre[1]), y: y + Number(centre[2]) }));
      })
      .sort((a, b) => a.x - b.x),
  );
}

/** Figures such as "Average: 96 mg/dL". The first of a name is the one under the chart. */
export async function expectFigures(scope, figures) {
  for (const figure of figures) {
    const name = new RegExp(`^${figure.split(':')[0]}: `);
    await expect(scope.getByRole('group', { name }).first()).toHaveAccessibleName(figure);
  }
}
