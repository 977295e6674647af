import * as Haptics from 'expo-haptics';

export function playTapHaptic(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export function playResultHaptic(isSuccess: boolean): void {
  const { Success, Warning } = Haptics.NotificationFeedbackType;
  void Haptics.notificationAsync(isSuccess ? Success : Warning);
}
