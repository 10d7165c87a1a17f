import { AlertSettings } from '@/components/alerts/AlertSettings';
import { StackScreen } from '@/components/navigation/StackScreen';
import { AboutSection } from '@/components/settings/AboutSection';
import { PhoneSettings } from '@/components/settings/PhoneSettings';
import { SyncSettings } from '@/components/settings/SyncSettings';

export default function SettingsRoute() {
  return (
    <StackScreen title="Settings">
      <SyncSettings />
      <AlertSettings />
      <PhoneSettings />
      <AboutSection />
    </StackScreen>
  );
}
