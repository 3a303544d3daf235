import NotificationSwitch from '../../../src/components/account/NotificationSwitch';
import BackHeader from '../../../src/components/BackHeader';
import Card from '../../../src/components/Card';
import Screen from '../../../src/components/Screen';
import ScrollBody from '../../../src/components/ScrollBody';
import SectionTitle from '../../../src/components/SectionTitle';
import Text from '../../../src/components/Text';
import { useProfile } from '../../../src/hooks/useProfile';

export default function NotificationSettingsScreen() {
  const { profile } = useProfile();

  return (
    <Screen
      header={<BackHeader title="Notification settings" />}
      offlineMessage="You're offline. Reconnect to change these."
    >
      <ScrollBody>
        <SectionTitle>Alert me when</SectionTitle>
        <Card>
          {profile.roles.includes('producer') && (
            <NotificationSwitch
              name="facilityAlerts"
              label="A barn fits my pigs"
              description="For your saved searches and Wanted posts"
            />
          )}
          {profile.roles.includes('owner') && (
            <NotificationSwitch
              name="wantedPostAlerts"
              label="A Wanted post fits my barn"
              description="For the barns you show as available"
            />
          )}
        </Card>

        <SectionTitle>On this phone</SectionTitle>
        <Card>
          <NotificationSwitch name="messagePush" label="New messages" />
          <NotificationSwitch name="dealPush" label="Deal and identity changes" />
          <NotificationSwitch name="alertPush" label="New alerts" />
          <Text variant="caption">
            These arrive while Headroom is running. Email covers the time it's closed.
          </Text>
        </Card>

        <SectionTitle>By email</SectionTitle>
        <Card>
          <NotificationSwitch
            name="unreadEmail"
            label="Unread chats"
            description="When a chat stays unread for a few minutes"
          />
          <NotificationSwitch
            name="alertEmail"
            label="Unread alerts"
            description="At most one email a day"
          />
          <Text variant="caption">Emails never include names or what was said.</Text>
        </Card>
      </ScrollBody>
    </Screen>
  );
}
