import { useCallback, useEffect } from 'react';

import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useListNotificationsQuery } from '@/services/api/generated';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectAreAlertsOn } from '@/store/selectors';
import { deliverNotifications, refreshNotificationPermission, registerPushToken } from '@/store/thunks/notifications';

/** Raises the account's pending notifications while it is mounted. Until then the server keeps them. */
export function AlertDelivery(): null {
  const dispatch = useAppDispatch();
  const areAlertsOn = useAppSelector(selectAreAlertsOn);
  const { data: notifications } = useListNotificationsQuery(undefined, { refetchOnMountOrArgChange: true });

  // The permission can change in the system settings while the app is in the background.
  const refreshPermission = useCallback(() => void dispatch(refreshNotificationPermission()), [dispatch]);
  useForegroundEffect(refreshPermission);

  useEffect(() => {
    if (areAlertsOn) void dispatch(registerPushToken());
  }, [dispatch, areAlertsOn]);

  useEffect(() => {
    if (notifications?.length) void dispatch(deliverNotifications(notifications));
  }, [dispatch, notifications]);

  return null;
}
