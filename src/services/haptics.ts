import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const ANDROID_11_API_LEVEL = 30;

function playImpact(
  androidType: Haptics.AndroidHaptics,
  iosStyle: Haptics.ImpactFeedbackStyle,
): void {
  // On Android, impactAsync runs the vibrator and ignores the system's touch feedback setting.
  void (Platform.OS === 'android'
    ? Haptics.performAndroidHapticsAsync(androidType)
    : Haptics.impactAsync(iosStyle));
}

export function playTapHaptic(): void {
  playImpact(Haptics.AndroidHaptics.Virtual_Key, Haptics.ImpactFeedbackStyle.Light);
}

/** For a gap or a progress segment that is filled. */
export function playSnapHaptic(): void {
  // Segment_Tick rejects below Android 14, whereas every version has Context_Click.
  playImpact(Haptics.AndroidHaptics.Context_Click, Haptics.ImpactFeedbackStyle.Rigid);
}

export function playResultHaptic(isSuccess: boolean): void {
  // notificationAsync also runs the vibrator, but Confirm and Reject need Android 11.
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) {
    const { Confirm, Reject } = Haptics.AndroidHaptics;
    void Haptics.performAndroidHapticsAsync(isSuccess ? Confirm : Reject);
    return;
  }
  const { Success, Warning } = Haptics.NotificationFeedbackType;
  void Haptics.notificationAsync(isSuccess ? Success : Warning);
}
