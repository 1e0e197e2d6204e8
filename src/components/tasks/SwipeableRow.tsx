import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {
  BAR_MAX_FONT_SCALE,
  type ColorPair,
  RADIUS,
  usePalette,
} from '../../theme';
import { AppText } from '../primitives/AppText';
import { Icon, type IconName } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

/** Wider than any screen: a closed row leaves a swipe to the right to the back gesture. */
const UNREACHABLE_DRAG_OFFSET = 10_000;

export type SwipeAction = {
  name: string;
  label: string;
  icon: IconName;
  colors: ColorPair;
  onPress: () => void;
};

type Props = {
  actions: SwipeAction[];
  /** True from the start of a drag until the row is back at rest. */
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  children: ReactNode;
};

/** At most one row is open. */
let lastOpenedRowRef: RefObject<SwipeableMethods | null> | undefined;

/** Reveals `actions` on a swipe to the left. */
export function SwipeableRow({
  actions,
  isOpen,
  onOpenChange,
  children,
}: Props): ReactElement {
  const palette = usePalette();
  const rowRef = useRef<SwipeableMethods>(null);

  function handleDragStart(): void {
    onOpenChange(true);
    if (lastOpenedRowRef !== rowRef) {
      lastOpenedRowRef?.current?.close();
      lastOpenedRowRef = rowRef;
    }
  }

  function renderActions(): ReactElement {
    return (
      <View aria-hidden={!isOpen} style={styles.actions}>
        {actions.map(({ name, label, icon, colors, onPress }) => (
          <Touchable
            key={name}
            onPress={() => {
              rowRef.current?.close();
              onPress();
            }}
            style={[
              styles.tile,
              { backgroundColor: palette[colors.background] },
            ]}
          >
            <Icon name={icon} color={colors.foreground} />
            <AppText
              variant="badge"
              color={colors.foreground}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={rowRef}
      overshootFriction={8}
      dragOffsetFromLeftEdge={isOpen ? undefined : UNREACHABLE_DRAG_OFFSET}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={handleDragStart}
      onSwipeableClose={() => onOpenChange(false)}
      childrenContainerStyle={{ backgroundColor: palette.canvas }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    gap: 6,
    paddingLeft: 8,
    paddingRight: 12,
    paddingVertical: 6,
  },
  tile: {
    width: 70,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: RADIUS.tile,
  },
});
