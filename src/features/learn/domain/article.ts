export const TOPICS = {
  sugar: { label: 'Blood sugar', icon: 'droplet' },
  pressure: { label: 'Blood pressure', icon: 'heart' },
  food: { label: 'Food', icon: 'shopping-bag' },
  exercise: { label: 'Exercise', icon: 'activity' },
} as const;

export interface Article {
  id: string;
  topic: keyof typeof TOPICS;
  title: string;
  summary: string;
  /** Markdown with paragraphs, `##` headings, bullet lists and bold; no images or links. */
  body: string;
  /** The public guidance behind it. */
  sources: { title: string; publisher: string }[];
}

export const ARTICLE_CAVEAT =
  'General information, not medical advice. The articles were written by an AI model from public guidance and have not been reviewed by a clinician.';
