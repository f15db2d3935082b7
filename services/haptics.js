import * as Haptics from 'expo-haptics';

export function createHaptics() {
    return {
        playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
        playImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
    };
}
