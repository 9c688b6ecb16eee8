import { countOf } from '@/shared/utils/numbers';

import type { DoctorPage } from './contents';
import { flaggedSections } from './flagged';
import { dateNamer, documentHtml, header } from './frame';
import { logSection } from './log';
import { aside, markup } from './markup';
import { medicinesSection } from './medicines';
import { othersSection, pressureSection, resultsSection, sugarSection } from './overview';
import { gridSection } from './sugarSheet';

export function doctorDocument(page: DoctorPage): string {
  const nameDate = dateNamer();
  const flagged = flaggedSections(page, nameDate);
  const summary = [
    header(page, 'Home readings', [countOf(page.count, 'reading')]),
    sugarSection(page),
    flagged.brief,
    pressureSection(page),
    resultsSection(page),
    medicinesSection(page),
    othersSection(page),
    aside(
      'Targets are the person’s own unless marked “default”. Category names describe ranges and are not a diagnosis.',
    ),
  ];
  const detail = [flagged.whole, gridSection(page, nameDate), logSection(page, nameDate)];
  return documentHtml(
    page,
    markup`<div class="summary">${summary}</div><div class="detail">${detail}</div>`,
  );
}
