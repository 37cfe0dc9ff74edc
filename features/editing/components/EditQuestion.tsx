import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import type { BudgetHolder } from '@/core/entities';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';

import { getFieldLabel } from '../core/amountFields';
import type { AmountEditor, EditorQuestion } from '../hooks/useAmountEditor';
import { SummaryTable } from './SummaryTable';

export const QUESTION_TEXTS: Record<EditorQuestion, { title: string; message: string; confirmLabel: string }> = {
  largeIncrease: {
    title: 'Confirm this increase?',
    message: 'This allows much more spending than before.',
    confirmLabel: 'Confirm increase',
  },
  conflict: {
    title: 'Replace the newer amount?',
    message: 'Someone changed this on Reddit while you were editing. Nothing of yours is saved yet.',
    confirmLabel: 'Replace it',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you typed hasn’t been saved.',
    confirmLabel: 'Discard',
  },
};

interface QuestionProps {
  question: EditorQuestion;
  editor: AmountEditor;
}

export function QuestionDetails({ question, editor, holder }: QuestionProps & { holder: BudgetHolder }): ReactElement {
  const account = useSelectedAccount();
  const formatters = useFormatters();
  const { title, message } = QUESTION_TEXTS[question];
  useAnnouncement(`${title} ${message}`);

  const formatAmount = (amountMicro: number | null): string =>
    amountMicro === null ? 'No cap' : formatters.formatMoney(amountMicro);
  const changeRows = editor.changes.flatMap(({ field, oldMicro, newMicro }) => {
    const label = getFieldLabel(holder, field);
    return [
      { label: `${label} now`, value: formatAmount(oldMicro) },
      { label: `New ${label.toLowerCase()}`, value: formatAmount(newMicro) },
    ];
  });

  return (
    <>
      <Text>{message}</Text>
      {question !== 'discard' && <SummaryTable rows={[{ label: 'Account', value: account.name }, ...changeRows]} />}
    </>
  );
}

/** "Keep editing" takes the position of Save, so that the second tap of a double tap confirms nothing. */
export function QuestionActions({
  question,
  editor,
  onDiscard,
}: QuestionProps & { onDiscard: () => void }): ReactElement {
  const { confirmLabel } = QUESTION_TEXTS[question];
  return (
    <>
      {question === 'discard' ? (
        <Button label={confirmLabel} variant="danger" onPress={onDiscard} />
      ) : (
        <Button
          label={confirmLabel}
          isDisabled={!editor.canSave}
          isLoading={editor.isSaving}
          onPress={editor.requestSave}
        />
      )}
      <Button label="Keep editing" variant="secondary" isDisabled={editor.isSaving} onPress={editor.dismissQuestion} />
    </>
  );
}
