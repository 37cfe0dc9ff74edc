import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useState, type ReactElement } from 'react';
import { Modal } from 'react-native';

import { Button } from '@/components/Button';

import type { DevApp } from '../startDevApp';
import { ControlPanel } from './ControlPanel';
import { listPanelSections } from './panelActions';

/** Opens from the development build's menu, so that it takes no space on screen. */
export function PhonePanel({ app }: { app: DevApp }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    void registerDevMenuItems([{ name: 'Control panel', shouldCollapse: true, callback: () => setIsOpen(true) }]);
  }, []);

  return (
    <Modal visible={isOpen} presentationStyle="pageSheet" animationType="slide" onRequestClose={() => setIsOpen(false)}>
      <ControlPanel sections={listPanelSections(app)}>
        <Button label="Close" onPress={() => setIsOpen(false)} />
      </ControlPanel>
    </Modal>
  );
}
