import { Toast } from '@regnal/ui';

import { dismissToast, useToastStore } from '../stores/toast-store';

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  return toast && <Toast key={toast.id} message={toast.message} onDismiss={dismissToast} />;
}
