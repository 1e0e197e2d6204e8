import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '../../theme';

type Props = { opaqueEdge: 'top' | 'bottom' };

/** Fills its parent and fades out the content that scrolls under it. */
export function CanvasGradient({ opaqueEdge }: Props): ReactElement {
  const { canvas } = usePalette();
  const gradientId = useId();
  const [y1, y2] = opaqueEdge === 'top' ? [0, 1] : [1, 0];
  return (
    <View aria-hidden style={styles.fill}>
      {/* Android caches a Rect's size, so the viewBox stretches it on resize. */}
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={0} y1={y1} y2={y2}>
            <Stop offset={0.8} stopColor={canvas} stopOpacity={1} />
            <Stop offset={1} stopColor={canvas} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
