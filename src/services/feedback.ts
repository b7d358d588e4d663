export interface Feedback {
  showToast(message: string): void;
  vibrate(kind: 'tap' | 'success' | 'error'): void;
}
