import * as Haptics from 'expo-haptics';

export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}

export function playOutcomeHaptic(outcome: 'success' | 'error'): void {
  const { Success, Error } = Haptics.NotificationFeedbackType;
  void Haptics.notificationAsync(outcome === 'success' ? Success : Error);
}
