import type { ReactElement } from 'react';

import { ChoiceGroup, optionsOf } from '@/shared/ui/Choice';
import { ToggleRow } from '@/shared/ui/InsetRow';
import { Panel } from '@/shared/ui/Panel';
import { FieldLabel } from '@/shared/ui/TextField';
import { ThemedText } from '@/shared/ui/ThemedText';

import { DOCUMENTS, sheetOf, type ExportChoices } from '../../domain/exportChoices';

const FORMATS = optionsOf<ExportChoices['format']>({ pdf: 'PDF', csv: 'CSV' });

const PURPOSES = {
  doctor: 'This is a summary with charts and medicines, followed by a list of the readings.',
  logbook:
    'This is a table of each day’s sugar, carbs, insulin and foods. A month usually fits on one page.',
  diary:
    'This is a table of each day’s morning and evening pressure. A month usually fits on one page.',
  csv: 'This file has one row for each reading. You can open it in a spreadsheet or import it again.',
};

interface Props {
  choices: ExportChoices;
  onChange: (changes: Partial<ExportChoices>) => void;
}

export function FileChoice({ choices, onChange }: Props): ReactElement {
  const { format, document, includeNotes, leaveOutFirstDay } = choices;
  return (
    <Panel title="Kind of file">
      <ChoiceGroup
        label="Kind of file"
        options={FORMATS}
        value={format}
        onChange={(picked) => onChange({ format: picked })}
      />
      {format === 'pdf' && <FieldLabel text="What to print" />}
      {format === 'pdf' && (
        <ChoiceGroup
          label="What to print"
          options={optionsOf(DOCUMENTS)}
          value={document}
          onChange={(picked) => onChange({ document: picked })}
        />
      )}
      <ThemedText size="detail" colour="soft" className="pb-1">
        {PURPOSES[format === 'pdf' ? document : format]}
      </ThemedText>
      <ToggleRow
        title="Include notes"
        subtitle="Tags are always included"
        on={includeNotes}
        onChange={(on) => onChange({ includeNotes: on })}
      />
      {sheetOf(choices) === 'diary' && (
        <ToggleRow
          title="Leave out the first day"
          subtitle="This applies to a diary of up to 31 days"
          on={leaveOutFirstDay}
          onChange={(on) => onChange({ leaveOutFirstDay: on })}
        />
      )}
    </Panel>
  );
}
