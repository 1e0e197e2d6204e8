import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  withTiming,
} from 'react-native-reanimated';
import {
  type ColorPair,
  createThemedHook,
  DISABLED_OPACITY,
  RADIUS,
  SIZE,
  TONES,
  usePalette,
} from '../../theme';
import { Icon, type IconName } from '../primitives/Icon';
import { useMicGesture } from './useMicGesture';
import type { RecordingMode, VoiceRecorder } from './useVoiceRecorder';

const HALO_TIMING = { duration: 120 };
const HALO_MIN_SCALE = 1.15;
const HALO_SCALE_RANGE = 0.3;
const HALO_MIN_OPACITY = 0.15;
const HALO_OPACITY_RANGE = 0.2;

const RECORDING_COLORS: ColorPair = {
  foreground: 'onPrimary',
  background: 'danger',
};

const APPEARANCE_BY_SIZE = {
  large: { diameter: 72, iconSize: 30, idleColors: TONES.primary },
  compact: {
    diameter: SIZE.inlineButton,
    iconSize: 20,
    idleColors: TONES.neutral,
  },
};

const ICONS_BY_MODE: Record<RecordingMode, IconName> = {
  holding: 'mic',
  cancelling: 'trash-outline',
  hands_free: 'stop',
};

type Props = {
  voiceRecorder: VoiceRecorder;
  size: keyof typeof APPEARANCE_BY_SIZE;
  /** Prevents a new recording. An active one can still be ended. */
  isDisabled?: boolean;
};

function LevelHalo({ level }: { level: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const scaleRange = useReducedMotion() ? 0 : HALO_SCALE_RANGE;
  const animatedStyle = useAnimatedStyle(() => {
    const opacity = HALO_MIN_OPACITY + HALO_OPACITY_RANGE * level.get();
    const scale = HALO_MIN_SCALE + scaleRange * level.get();
    return {
      opacity: withTiming(opacity, HALO_TIMING),
      transform: [{ scale: withTiming(scale, HALO_TIMING) }],
    };
  });
  return (
    <Animated.View testID="level-halo" style={[styles.halo, animatedStyle]} />
  );
}

export function MicButton({
  voiceRecorder,
  size,
  isDisabled = false,
}: Props): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  const { mode, isBusy, level } = voiceRecorder;
  const isRecording = mode !== null;
  const isDimmed = isDisabled && !isRecording;
  const gestureProps = useMicGesture(voiceRecorder, isDimmed || isBusy);
  const { diameter, iconSize, idleColors } = APPEARANCE_BY_SIZE[size];
  const { foreground, background } = isRecording
    ? RECORDING_COLORS
    : idleColors;
  return (
    <View
      {...gestureProps}
      accessible
      role="button"
      aria-label={isRecording ? 'Stop and send' : 'Record'}
      aria-disabled={isDimmed || isBusy}
      aria-busy={isBusy}
      style={[styles.touchTarget, isDimmed && styles.dimmed]}
    >
      {isRecording && <LevelHalo level={level} />}
      <View
        style={[
          styles.circle,
          {
            width: diameter,
            height: diameter,
            backgroundColor: palette[background],
          },
        ]}
      >
        {isBusy ? (
          <ActivityIndicator color={palette[foreground]} />
        ) : (
          <Icon
            name={isRecording ? ICONS_BY_MODE[mode] : 'mic-outline'}
            size={iconSize}
            color={foreground}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedHook(palette =>
  StyleSheet.create({
    touchTarget: {
      minWidth: SIZE.touchTarget,
      minHeight: SIZE.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      // The children change during a hold, so none may be the touch's target.
      pointerEvents: 'box-only',
    },
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.capsule,
    },
    halo: {
      position: 'absolute',
      inset: 0,
      borderRadius: RADIUS.capsule,
      backgroundColor: palette.danger,
    },
    dimmed: { opacity: DISABLED_OPACITY },
  }),
);
