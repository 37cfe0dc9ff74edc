import type { ReactElement } from 'react';

import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { PageTitle } from '@/components/PageTitle';
import { RowGroup } from '@/components/RowGroup';
import { DetailHeader } from '@/components/screen/headers';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { SectionLabel } from '@/components/SectionLabel';
import { useServices } from '@/contexts/ServicesContext';
import { useOpenUrl } from '@/hooks/useOpenUrl';

interface PrivacyFact {
  icon: IconName;
  title: string;
  subtitle: string;
}

// Keep these in step with docs/privacy.md.
const PHONE_FACTS: PrivacyFact[] = [
  {
    icon: 'bar-chart-2',
    title: 'Your ad data',
    subtitle: 'It comes straight from Reddit and never passes our server. A copy stays here so the app opens offline.',
  },
  {
    icon: 'key',
    title: 'Your sign-in',
    subtitle:
      'You type your password on Reddit’s own site. The key that Reddit gives us is kept in the phone’s keychain.',
  },
  { icon: 'bell', title: 'Alerts and widgets', subtitle: 'They are worked out on this phone, not on a server.' },
];

const SERVER_FACTS: PrivacyFact[] = [
  {
    icon: 'repeat',
    title: 'Signing in',
    subtitle: 'Our server gets, renews and cancels your Reddit key, and keeps no copy.',
  },
  {
    icon: 'star',
    title: 'Your plan and alert settings',
    subtitle: 'We store these, with your store’s purchase reference, under a code made from your Reddit user ID.',
  },
  {
    icon: 'activity',
    title: 'Crash reports',
    subtitle:
      'Only the kind of error, where in our code it happened, and the app version and platform. You can turn them off.',
  },
];

const REMOVAL_FACTS: PrivacyFact[] = [
  { icon: 'log-out', title: 'Disconnect', subtitle: 'Removes your sign-in and ad data from this phone.' },
  { icon: 'trash-2', title: 'Delete account', subtitle: 'Also removes what our server stores about you.' },
];

function FactSection({ label, facts }: { label: string; facts: PrivacyFact[] }): ReactElement {
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <RowGroup>
        {facts.map((fact) => (
          <ListRow key={fact.title} {...fact} />
        ))}
      </RowGroup>
    </>
  );
}

export function PrivacyScreen(): ReactElement {
  const { settings } = useServices();
  const openUrl = useOpenUrl();
  return (
    <ScrollScreen header={<DetailHeader backLabel="Settings" />}>
      <PageTitle title="How your data is handled" />
      <FactSection label="Stays on your phone" facts={PHONE_FACTS} />
      <FactSection label="Reaches us" facts={SERVER_FACTS} />
      <FactSection label="Removing it" facts={REMOVAL_FACTS} />
      <RowGroup>
        <ListRow
          role="link"
          icon="file-text"
          title="Full privacy policy"
          accessoryIcon="external-link"
          onPress={() => openUrl(settings.privacyUrl)}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
