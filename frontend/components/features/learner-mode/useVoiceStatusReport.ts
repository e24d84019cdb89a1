import { useEffect } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { useReportDeviceStatusMutation } from '@/services/api/generated';
import { useAppSelector } from '@/store/hooks';
import { selectIsOffline, selectIsOnLinkedPhone } from '@/store/selectors';

/** Tells caregivers whether the linked phone can read aloud, again whenever `hasVoice` changes. */
export function useVoiceStatusReport(hasVoice: boolean): void {
  const { speech } = useAdapters();
  const [reportDeviceStatus] = useReportDeviceStatusMutation();
  const canReport = useAppSelector((state) => selectIsOnLinkedPhone(state) && !selectIsOffline(state));

  // `hasVoice` is true until the voices are listed, so the report waits for the adapter's own answer.
  useEffect(() => {
    if (!canReport) return;
    void speech.hasVoice().then((has_voice) => reportDeviceStatus({ deviceStatusRequest: { has_voice } }));
  }, [canReport, hasVoice, reportDeviceStatus, speech]);
}
