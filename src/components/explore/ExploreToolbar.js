import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useActionGate } from '../../hooks/useActionGate';
import { useUnreadAlertCount } from '../../hooks/useAlerts';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { SPACING } from '../../theme';
import ChipGroup from '../ChipGroup';
import IconButton from '../IconButton';

const VIEW_OPTIONS = [
  { value: 'map', label: 'Map', icon: 'map-outline' },
  { value: 'list', label: 'List', icon: 'format-list-bulleted' },
];

export default function ExploreToolbar({ view, onViewChange, onCentered }) {
  const router = useRouter();
  const { gateAction } = useActionGate({ requiresConnection: false });
  const alertCount = useUnreadAlertCount();
  const deviceLocation = useDeviceLocation({ onCentered });

  return (
    <View style={styles.toolbar}>
      <ChipGroup
        label="View"
        options={VIEW_OPTIONS}
        value={view}
        onChange={onViewChange}
        style={styles.views}
      />
      <View style={styles.buttons}>
        <IconButton
          icon="bell-outline"
          label={alertCount > 0 ? `Alerts, ${alertCount} unread` : 'Alerts'}
          variant="floating"
          badgeCount={alertCount}
          onPress={gateAction(() => router.push('/alerts'))}
        />
        <IconButton
          icon="crosshairs-gps"
          label="Use my location"
          variant="floating"
          loading={deviceLocation.isPending}
          onPress={deviceLocation.mutate}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  views: { flexShrink: 1 },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
});
