import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { toast } from 'sonner-native';
import { ToastCard } from './ToastCard';

// One id makes each toast replace the last, so that Undo always belongs to the latest write.
const TOAST_ID = 'toast';

/** Takes the props of ToastCard. */
export function showToast(cardProps) {
  toast.custom(<ToastCard {...cardProps} />, { id: TOAST_ID });
}

export function showErrorToast(message, action) {
  showToast({ icon: CircleAlert, iconColor: 'danger', message, action });
}

export function dismissToast() {
  toast.dismiss(TOAST_ID);
}
