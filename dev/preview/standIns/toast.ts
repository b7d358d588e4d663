const TOAST_DURATION_MS = 3500;

export function showToast(message: string): void {
  const toast = document.createElement('div');
  toast.role = 'status';
  toast.textContent = message;
  toast.style.cssText = `position: fixed; left: 50%; bottom: 150px; transform: translateX(-50%); width: max-content;
    max-width: 80%; padding: 12px 18px; border-radius: 22px; background: #1e293b; color: white;
    font: 14px Inter_400Regular, sans-serif; pointer-events: none; overflow-wrap: anywhere`;
  document.body.append(toast);
  setTimeout(() => toast.remove(), TOAST_DURATION_MS);
}
