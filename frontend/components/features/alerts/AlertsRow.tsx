import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAdapters } from '@/hooks/useAdapters';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectAreAlertsOn, selectIsOnLinkedPhone } from '@/store/selectors';
import { alertsToggled } from '@/store/slices/preferencesSlice';
import { enableAlerts } from '@/store/thunks/notifications';

/** The row of a RowGroup that turns this phone's completion alerts on or off. */
export function AlertsRow(): ReactNode {
  const dispatch = useAppDispatch();
  const { dialogs } = useAdapters();
  const isOnLinkedPhone = useAppSelector(selectIsOnLinkedPhone);
  const isDenied = useAppSelector((state) => state.notifications.permission === 'denied');
  const areAlertsOn = useAppSelector(selectAreAlertsOn);

  function openPermissionSettings(): Promise<void> {
    dispatch(alertsToggled(true));
    return dialogs.openSystemSettings();
  }

  if (isOnLinkedPhone) {
    return <Row icon="notifications-off" label="Alerts" description="A learner phone never shows alerts." />;
  }
  if (isDenied) {
    return (
      <Row
        icon="notifications-off"
        label="Alerts are off"
        description="Allow notifications in this phone’s settings."
        onPress={openPermissionSettings}
      />
    );
  }
  return (
    <SwitchRow
      icon="notifications"
      label="Alerts"
      description="When a routine is finished."
      isOn={areAlertsOn}
      onChange={(isOn) => (isOn ? dispatch(enableAlerts()) : dispatch(alertsToggled(false)))}
    />
  );
}
