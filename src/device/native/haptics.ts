import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../DeviceServices';

const FEEDBACK_TYPE_BY_KIND = {
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const haptics: Haptics = {
  playFeedback: kind => trigger(FEEDBACK_TYPE_BY_KIND[kind]),
};
