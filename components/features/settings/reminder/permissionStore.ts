import { create } from 'zustand';

import { t } from '@/src/i18n/i18n';
import { dismissToastFrom, showToast } from '@/src/stores/toastStore';

const TOAST_SOURCE = 'notificationPermission';

export const usePermissionStore = create(() => ({ isDenied: false }));

export function reportPermissionDenied(): void {
  usePermissionStore.setState({ isDenied: true });
  showToast(t('settings.reminder.permissionDenied'), 'error', TOAST_SOURCE);
}

export function reportPermissionGranted(): void {
  usePermissionStore.setState({ isDenied: false });
  dismissToastFrom(TOAST_SOURCE);
}
