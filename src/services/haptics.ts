import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export function playTapHaptic(): void {
  // On Android, impactAsync runs the vibrator and ignores the system's touch feedback setting.
  void (Platform.OS === 'android'
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
    : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light));
}

export function playResultHaptic(isSuccess: boolean): void {
  const { Success, Warning } = Haptics.NotificationFeedbackType;
  void Haptics.notificationAsync(isSuccess ? Success : Warning);
}
