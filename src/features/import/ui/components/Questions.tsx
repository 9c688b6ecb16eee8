import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/shared/ui/BottomSheet';
import { ChoiceGroup } from '@/shared/ui/Choice';
import { Icon } from '@/shared/ui/Icon';
import { Panel } from '@/shared/ui/Panel';
import { ThemedText } from '@/shared/ui/ThemedText';
import { Touchable } from '@/shared/ui/Touchable';

import type { Answers, Asked } from '../../domain/questions';

interface Props {
  question: Asked;
  onAnswer: (answers: Answers) => void;
  showsHint?: boolean;
}

function Choices({ question, onAnswer }: Props): ReactElement {
  const { id, title, hint, options, answer } = question;
  return (
    <>
      {hint && <ThemedText size="detail">{hint}</ThemedText>}
      <ChoiceGroup
        label={title}
        options={Object.entries(options).flatMap(([value, label]) =>
          label ? { value, label } : [],
        )}
        value={answer}
        onChange={(value) => onAnswer({ [id]: value })}
      />
    </>
  );
}

/** A question with its choices laid out. */
export function QuestionPanel(props: Props): ReactElement {
  return (
    <Panel title={props.question.title}>
      <Choices {...props} />
    </Panel>
  );
}

/** A question with its answer. A tap opens the choices. */
export function AnswerRow({ question, onAnswer, showsHint }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const { title, hint, options, answer } = question;
  const label = answer && options[answer];
  const colour = answer === 'leftOut' ? 'soft' : 'link';
  return (
    <>
      <Touchable
        onPress={() => setOpen(true)}
        className={`min-h-16 flex-row items-center gap-3 rounded-card px-3 py-2 ${label ? 'bg-inset' : 'bg-yellow-fill'}`}
      >
        <View className="flex-1">
          <ThemedText>{title}</ThemedText>
          {showsHint && <ThemedText size="detail">{hint}</ThemedText>}
          <ThemedText size="detail" weight="strong" colour={label ? colour : 'yellow-ink'}>
            {label ?? 'Tap to choose'}
          </ThemedText>
        </View>
        <Icon name="chevron-right" />
      </Touchable>
      {open && (
        <BottomSheet title={title} onClose={() => setOpen(false)}>
          <Choices
            question={question}
            onAnswer={(answers) => {
              setOpen(false);
              onAnswer(answers);
            }}
          />
        </BottomSheet>
      )}
    </>
  );
}
