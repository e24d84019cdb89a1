import { api, type Notification } from '@/services/api/generated';

import { selectAppMode, selectAreAlertsOn } from '../selectors';
import { notificationPermissionRead, notificationsHandled } from '../slices/notificationsSlice';
import { alertsToggled } from '../slices/preferencesSlice';
import type { AppThunk } from '../types';

export function refreshNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters }) => {
    dispatch(notificationPermissionRead(await adapters.notifications.getPermission()));
  };
}

/** The choice is stored after a denial too, so that a later grant in the system settings turns alerts on. */
export function enableAlerts(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters }) => {
    dispatch(notificationPermissionRead(await adapters.notifications.requestPermission()));
    dispatch(alertsToggled(true));
  };
}

export function registerPushToken(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters }) => {
    const pushTokenRequest = await adapters.notifications.getPushToken();
    if (!pushTokenRequest) return;
    await dispatch(api.endpoints.registerPushToken.initiate({ pushTokenRequest }, { track: false }));
  };
}

/**
 * Raises a local notification for each unhandled item of `notifications` (newest first), then acknowledges them.
 * With alerts off the items are skipped without acknowledgement, so the account's other phones still receive them.
 */
export function deliverNotifications(notifications: Notification[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { adapters }) => {
    await dispatch(refreshNotificationPermission());
    if (selectAppMode(getState()) !== 'caregiver') return;

    const ids = notifications.map(({ id }) => id);
    const unhandledNotifications = notifications.filter(({ id }) => !getState().notifications.handledIds.includes(id));
    dispatch(notificationsHandled(ids));
    if (!selectAreAlertsOn(getState())) return;

    for (const { title, body, learner_id } of unhandledNotifications.reverse()) {
      await adapters.notifications.showNotification({ title, body, learnerId: learner_id });
    }
    await dispatch(
      api.endpoints.acknowledgeNotifications.initiate({ acknowledgeNotificationsRequest: { ids } }, { track: false }),
    );
  };
}
