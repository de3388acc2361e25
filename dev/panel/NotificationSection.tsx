import { List } from 'react-native-paper';

import type { LocalNotification } from '@/services';

import { PanelSection } from './PanelSection';
import { usePolledValue } from './usePolledValue';

interface NotificationSectionProps {
  title: string;
  listNotifications: () => LocalNotification[];
  onTap: (siteId: string) => void;
}

export function NotificationSection({
  title,
  listNotifications,
  onTap,
}: NotificationSectionProps) {
  const notifications = usePolledValue(listNotifications);
  const description =
    notifications.length === 0 ? 'None.' : 'Tap one to open its site.';

  return (
    <PanelSection title={title} description={description}>
      {notifications.map((notification, index) => (
        <List.Item
          key={`${notification.id}/${index}`}
          title={notification.title}
          description={`${notification.body}\n${notification.deliverAt ?? 'Immediate'}`}
          descriptionNumberOfLines={4}
          onPress={() => onTap(notification.siteId)}
        />
      ))}
    </PanelSection>
  );
}
