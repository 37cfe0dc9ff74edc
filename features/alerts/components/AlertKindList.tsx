import type { ReactElement } from 'react';

import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Switch } from '@/components/Switch';
import type { AlertToggle } from '@/core/alertRules/settings';
import type { AlertSettings } from '@/core/services/alerts';
import { useFormatters } from '@/hooks/useFormatters';

import { ThresholdRow } from './ThresholdRow';

const BUDGET_STEPS_PCT = [50, 55, 60, 65, 70, 75, 80, 85, 90, 95, 100];
const JUMP_STEPS_PCT = [10, 20, 30, 40, 50, 60, 70, 80, 90, 100, 150, 200, 250, 300, 400, 500];

interface AlertKindListProps {
  settings: AlertSettings;
  /** Shows every kind as off and locked. `onChange` is still called. */
  isLocked: boolean;
  onChange: (changes: Partial<AlertSettings>) => void;
}

export function AlertKindList({ settings, isLocked, onChange }: AlertKindListProps): ReactElement {
  const { formatPercent } = useFormatters();

  function renderToggle(toggle: AlertToggle, icon: IconName, title: string): ReactElement {
    const control = (
      <Switch
        label={title}
        value={settings[toggle] && !isLocked}
        isLocked={isLocked}
        onValueChange={(isEnabled) => onChange({ [toggle]: isEnabled })}
      />
    );
    return <ListRow icon={icon} tone="accent" title={title} control={control} />;
  }

  return (
    <>
      <RowGroup>
        {renderToggle('budgetEnabled', 'pie-chart', 'Budget nearly spent')}
        <ThresholdRow
          description="Of daily budget"
          name="budget threshold"
          value={settings.budgetThresholdPct}
          valueText={formatPercent(settings.budgetThresholdPct)}
          steps={BUDGET_STEPS_PCT}
          onChange={(budgetThresholdPct) => onChange({ budgetThresholdPct })}
        />
      </RowGroup>
      <RowGroup>
        {renderToggle('jumpEnabled', 'trending-up', 'Spend jumps')}
        <ThresholdRow
          description="Over this time yesterday"
          name="spend jump threshold"
          value={settings.jumpThresholdPct}
          valueText={`+${formatPercent(settings.jumpThresholdPct)}`}
          steps={JUMP_STEPS_PCT}
          onChange={(jumpThresholdPct) => onChange({ jumpThresholdPct })}
        />
      </RowGroup>
      <RowGroup>
        {renderToggle('rejectedEnabled', 'slash', 'Ad rejected')}
        {renderToggle('stoppedEnabled', 'alert-octagon', 'Campaign stops delivering')}
      </RowGroup>
    </>
  );
}
