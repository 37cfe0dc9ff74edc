import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { describeRequestError } from '@/core/requestError';
import { useDataStatus } from '@/hooks/useDataStatus';

import type { AmountEditor } from '../hooks/useAmountEditor';
import type { HolderSpend } from '../hooks/useHolderSpend';
import { AmountFieldRow } from './AmountFieldRow';

export function AmountForm({ editor, spend }: { editor: AmountEditor; spend: HolderSpend }): ReactElement {
  const { fieldStates, failureReason, setFieldText } = editor;
  const { onRefresh } = useDataStatus([]);
  const hasLifetimeBudget = fieldStates.some(({ field }) => field === 'lifetimeBudgetMicro');

  return (
    <>
      {failureReason && (
        <Notice tone="danger" icon="alert-circle" title="Couldn’t save" message={failureReason} isAlert />
      )}
      {hasLifetimeBudget && spend.lifetimeSpendError && (
        <Notice
          tone="warning"
          icon="alert-triangle"
          title="Couldn’t load the spend so far"
          message={describeRequestError(spend.lifetimeSpendError)}
          action={{ label: 'Try again', onPress: onRefresh }}
          isAlert
        />
      )}
      {fieldStates.map((fieldState, index) => (
        <AmountFieldRow
          key={fieldState.field}
          fieldState={fieldState}
          isPrimary={index === 0}
          spend={spend}
          onChangeText={(text) => setFieldText(fieldState.field, text)}
        />
      ))}
    </>
  );
}
