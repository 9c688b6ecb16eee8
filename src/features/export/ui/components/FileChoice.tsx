import type { ReactElement } from 'react';

import { ChoiceGroup, optionsOf } from '@/shared/ui/Choice';
import { ToggleRow } from '@/shared/ui/InsetRow';
import { Panel } from '@/shared/ui/Panel';
import { FieldLabel } from '@/shared/ui/TextField';
import { ThemedText } from '@/shared/ui/ThemedText';

import { DOCUMENTS, sheetOf, type ExportChoices } from '../../domain/exportChoices';

const FORMATS = optionsOf<ExportChoices['format']>({ pdf: 'PDF', csv: 'CSV' });

const PURPOSES = {
  doctor: 'A summary with charts, medicines and the period before, and then every reading.',
  logbook:
    'The sugar grid by itself, with carbs, insulin and foods. It takes a page for each month.',
  diary: 'Morning and evening pressures by themselves. It takes a page for each month.',
  csv: 'One row for each reading, to open in a spreadsheet or import again.',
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
        subtitle="Tags always go in"
        on={includeNotes}
        onChange={(on) => onChange({ includeNotes: on })}
      />
      {sheetOf(choices) === 'diary' && (
        <ToggleRow
          title="Leave out the first day"
          on={leaveOutFirstDay}
          onChange={(on) => onChange({ leaveOutFirstDay: on })}
        />
      )}
    </Panel>
  );
}
