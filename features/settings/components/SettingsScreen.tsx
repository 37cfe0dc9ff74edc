import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { TitleHeader } from '@/components/screen/headers';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { SectionLabel } from '@/components/SectionLabel';
import { Switch } from '@/components/Switch';
import { Text } from '@/components/Text';
import { useServices } from '@/contexts/ServicesContext';
import { usePreference } from '@/hooks/useSession';

import { LoginCard } from './LoginCard';
import { ProSection } from './ProSection';
import { SessionActions } from './SessionActions';

export function SettingsScreen(): ReactElement {
  const { appVersion } = useServices().settings;
  const [areCrashReportsEnabled, setCrashReportsEnabled] = usePreference('crashReportsEnabled');

  return (
    <ScrollScreen header={<TitleHeader title="Settings" />}>
      <LoginCard />
      <SectionLabel>Pro</SectionLabel>
      <ProSection />
      <SectionLabel>Privacy</SectionLabel>
      <RowGroup>
        <ListRow
          icon="activity"
          title="Send crash reports"
          subtitle="Names and IDs are removed first"
          control={
            <Switch label="Send crash reports" value={areCrashReportsEnabled} onValueChange={setCrashReportsEnabled} />
          }
        />
        <ListRow icon="shield" title="How your data is handled" onPress={() => router.navigate('/privacy')} />
      </RowGroup>
      <SessionActions />
      <Text variant="caption" color="textSecondary" align="center">
        Pacelight is independent and not affiliated with or endorsed by Reddit. Version {appVersion}
      </Text>
    </ScrollScreen>
  );
}
