/** The colours that carry a meaning. The theme gives each an ink, a fill and a chart mark. */
export type Tone = 'green' | 'yellow' | 'orange' | 'red' | 'crimson' | 'blue' | 'grey';
