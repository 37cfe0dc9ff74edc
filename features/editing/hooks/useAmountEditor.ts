import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { useRuntime, useServices } from '@/contexts/ServicesContext';
import type { AmountField, BudgetHolder } from '@/core/entities';
import { useHaptics } from '@/hooks/useHaptics';
import { useIsOffline } from '@/hooks/useSession';
import type { LifetimeSpend } from '@/lib/queries/reportQueries';
import { submitWrite } from '@/lib/queries/submitWrite';

import { isLargeIncrease, rebaseChanges, toEntityChanges, type AmountChange } from '../core/amountChanges';
import {
  listAmountChanges,
  listFieldStates,
  rebaseDraft,
  type AmountDraft,
  type FieldState,
} from '../core/amountDraft';
import { describeFailureReason } from '../core/writeMessages';
import { useWriteFeedback } from './useEntityWrite';

export type EditorQuestion = 'largeIncrease' | 'conflict' | 'discard';

export interface AmountEditor {
  fieldStates: FieldState[];
  changes: AmountChange[];
  /** The question that replaces the form. */
  question: EditorQuestion | null;
  failureReason: string | null;
  canSave: boolean;
  isSaving: boolean;
  setFieldText(field: AmountField, text: string): void;
  /** Saves, or asks first when a change is a large increase that is not yet confirmed. */
  requestSave(): void;
  /** Closes, or asks first when typed text would be lost. */
  requestClose(): void;
  dismissQuestion(): void;
}

interface AmountEditorOptions {
  holder: BudgetHolder;
  lifetimeSpend: LifetimeSpend | null;
  isOpen: boolean;
  onClose: () => void;
}

export function useAmountEditor({ holder, lifetimeSpend, isOpen, onClose }: AmountEditorOptions): AmountEditor {
  const runtime = useRuntime();
  const { locale } = useServices().settings;
  const { currency } = useSelectedAccount();
  const isOffline = useIsOffline();
  const haptics = useHaptics();
  const showOutcome = useWriteFeedback();
  const [editedDraft, setEditedDraft] = useState<AmountDraft | null>(null);
  const [question, setQuestion] = useState<EditorQuestion | null>(null);
  const [failureReason, setFailureReason] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  // Two taps can arrive before `isSaving` renders.
  const isSavingRef = useRef(false);
  const isOpenRef = useRef(isOpen);
  useEffect(() => {
    isOpenRef.current = isOpen;
    return () => {
      isOpenRef.current = false;
    };
  }, [isOpen]);

  const draft = editedDraft ?? { entity: holder, typedTexts: {} };
  const fieldStates = listFieldStates(draft, { currency, locale, lifetimeSpend });
  const changes = listAmountChanges(fieldStates);
  const hasInvalidField = fieldStates.some(({ validation }) => validation.status === 'invalid');
  const canSave = changes.length > 0 && !hasInvalidField && !isOffline;

  function finishSaving(nextQuestion: EditorQuestion | null): void {
    isSavingRef.current = false;
    setIsSaving(false);
    setQuestion(nextQuestion);
    haptics.playError();
  }

  async function saveChanges(): Promise<void> {
    isSavingRef.current = true;
    setIsSaving(true);
    setFailureReason(null);
    const request = { entity: draft.entity, changes: toEntityChanges(changes) };
    const outcome = await submitWrite(runtime, request);

    if (!isOpenRef.current || outcome.kind === 'applied' || outcome.kind === 'discarded') {
      showOutcome(request, outcome);
      onClose();
    } else if (outcome.kind !== 'conflict' || outcome.currentEntity.type === 'ad') {
      setFailureReason(describeFailureReason(outcome));
      finishSaving(null);
    } else if (rebaseChanges(changes, outcome.currentEntity).length === 0) {
      // Reddit already holds the typed amounts, as after a save whose response was lost.
      showOutcome(request, { kind: 'applied' });
      onClose();
    } else {
      setEditedDraft(rebaseDraft(draft, outcome.currentEntity, changes));
      finishSaving('conflict');
    }
  }

  return {
    fieldStates,
    changes,
    question,
    failureReason,
    canSave,
    isSaving,
    setFieldText(field, text) {
      if (isSavingRef.current) return;
      setEditedDraft({ ...draft, typedTexts: { ...draft.typedTexts, [field]: text } });
    },
    requestSave() {
      if (!canSave || isSavingRef.current) return;
      Keyboard.dismiss();
      // The conflict question shows the account and both amounts too, so it also confirms a large increase.
      if (question === null && changes.some(isLargeIncrease)) setQuestion('largeIncrease');
      else void saveChanges();
    },
    requestClose() {
      if (isSavingRef.current || (changes.length === 0 && !hasInvalidField)) onClose();
      else setQuestion(question === null ? 'discard' : null);
    },
    dismissQuestion: () => setQuestion(null),
  };
}
