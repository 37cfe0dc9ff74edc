import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import { useServices } from '@/contexts/ServicesContext';
import { StatusSwitch } from '@/features/editing';
import { useAccountSummary } from '@/hooks/useAccountSummary';
import type { EntityDetail } from '@/hooks/useEntity';
import { useRedditAdsAction } from '@/hooks/useRedditAdsAction';

import type { DeliveryProblem } from '../core/deliveryProblems';
import { listDeliveryProblems } from '../core/deliveryProblems';
import { joinDetails, STATUS_CHIPS } from '../core/entityText';

const PROBLEM_STYLES: Record<DeliveryProblem['kind'], { tone: Tone; icon: IconName }> = {
  rejection: { tone: 'danger', icon: 'slash' },
  hold: { tone: 'danger', icon: 'alert-octagon' },
  notDelivering: { tone: 'warning', icon: 'alert-triangle' },
  parentPaused: { tone: 'neutral', icon: 'pause-circle' },
};

/** A longer name takes the full width, above the switch. */
const LONG_NAME_LENGTH = 40;

interface EntityHeadingProps {
  detail: EntityDetail;
  /** Short facts beside the status, such as the objective and the bid. */
  facts: readonly (string | null)[];
}

/** The name, status and switch of an entity, followed by what stops it from delivering. */
export function EntityHeading({ detail, facts }: EntityHeadingProps): ReactElement {
  const { entity, displayStatus } = detail;
  const { locale } = useServices().settings;
  const summary = useAccountSummary();
  const redditAdsAction = useRedditAdsAction();
  const problems = listDeliveryProblems(detail, summary.status === 'ready' ? summary.value.needsYouItems : [], locale);
  const isLongName = entity.name.length > LONG_NAME_LENGTH;
  const title = (
    <Text
      role="heading"

      variant={isLongName ? 'sheetTitle' : 'screenTitle'}
      style={isLongName && styles.longTitle}
    >
      {entity.name}
    </Text>
  );

  return (
    <>
      {isLongName && title}
      <View style={styles.heading}>
        <View style={styles.titles}>
          {!isLongName && title}
          <View style={styles.status}>
            <StatusChip {...STATUS_CHIPS[displayStatus]} />
            <Text variant="secondary" color="textSecondary">
              {joinDetails(facts)}
            </Text>
          </View>
        </View>
        <StatusSwitch entity={entity} />
      </View>
      {problems.map(({ kind, title, message }) => (
        <Notice
          key={kind}
          {...PROBLEM_STYLES[kind]}
          title={title}
          message={message}
          action={kind === 'parentPaused' ? undefined : redditAdsAction}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  longTitle: { marginBottom: -SPACING.sm },
  titles: { flex: 1, gap: SPACING.xs },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, rowGap: SPACING.xs },
});
