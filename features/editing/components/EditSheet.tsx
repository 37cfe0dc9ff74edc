import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { OfflineNotice } from '@/components/OfflineNotice';
import { Text } from '@/components/Text';
import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { hasBudget } from '@/core/budget';
import type { BudgetHolder } from '@/core/entities';

import { ENTITY_NOUNS, findEditableHolder } from '../core/amountFields';
import { useAmountEditor } from '../hooks/useAmountEditor';
import { useHolderSpend } from '../hooks/useHolderSpend';
import { AmountForm } from './AmountForm';
import { QUESTION_TEXTS, QuestionActions, QuestionDetails } from './EditQuestion';
import { EntitySheet, type LoadedSheetProps, type SheetControls } from './EntitySheet';

const TITLE = 'Edit';

function HolderEditor({ holder, isOpen, onClose }: SheetControls & { holder: BudgetHolder }): ReactElement {
  const { currency } = useSelectedAccount();
  const spend = useHolderSpend(holder);
  const editor = useAmountEditor({ holder, lifetimeSpend: spend.lifetimeSpend, isOpen, onClose });
  const { question } = editor;

  return (
    <BottomSheet
      title={question ? QUESTION_TEXTS[question].title : `Edit ${ENTITY_NOUNS[holder.type]}`}
      subtitle={`${holder.name} · ${currency}`}
      isOpen={isOpen}
      onRequestClose={editor.requestClose}
      footer={
        question ? (
          <QuestionActions question={question} editor={editor} onDiscard={onClose} />
        ) : (
          <Button label="Save" isDisabled={!editor.canSave} isLoading={editor.isSaving} onPress={editor.requestSave} />
        )
      }
    >
      <OfflineNotice message="Go online to make this change." />
      {!question && holder.type === 'campaign' && hasBudget(holder) && (
        <Text variant="secondary" color="textSecondary">
          Its ad groups share this budget.
        </Text>
      )}
      {question ? (
        <QuestionDetails question={question} editor={editor} holder={holder} />
      ) : (
        <AmountForm editor={editor} spend={spend} />
      )}
    </BottomSheet>
  );
}

function LoadedEditSheet({ detail, isOpen, onClose }: LoadedSheetProps): ReactElement {
  const holder = findEditableHolder(detail.entity, detail.ancestors);
  if (holder) return <HolderEditor key={holder.type} holder={holder} isOpen={isOpen} onClose={onClose} />;
  return (
    <BottomSheet title={TITLE} isOpen={isOpen} onRequestClose={onClose}>
      <EmptyState
        icon="sliders"
        title="Nothing to edit"
        message={`${detail.entity.name} has no budget or bid of its own.`}
      />
    </BottomSheet>
  );
}

export function EditSheet(): ReactElement {
  return <EntitySheet title={TITLE} LoadedSheet={LoadedEditSheet} />;
}
