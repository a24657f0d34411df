import { type ReactNode, useDeferredValue, useEffect, useRef } from "react";
import {
  type ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useTextDirection } from "@/hooks/use-text-direction";
import type { GrammarCard } from "@/lib/course/types";
import { clampCardIndex, getSwipeStep } from "@/lib/grammar/deck";
import { DeckCard } from "./DeckCard";

const SWIPE_SLOP = 12;
/** How far the first and last cards can be pulled, in card widths. */
const MAX_OVERSCROLL = 0.12;
const PAGE_SPRING = { duration: 260, dampingRatio: 1 };

interface DeckPageProps {
  card: GrammarCard;
  index: number;
  isCurrent: boolean;
  /** The horizontal distance to the next page, negative in a right-to-left layout. */
  pageOffset: number;
  /** The fractional index of the card at the center of the screen. */
  position: SharedValue<number>;
}

function DeckPage({
  card,
  index,
  isCurrent,
  pageOffset,
  position,
}: DeckPageProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * pageOffset }],
  }));
  const scrollViewRef = useRef<ScrollView>(null);

  // iOS has no persistent scroll bar to show that a table continues below the card's edge.
  useEffect(() => {
    if (isCurrent) {
      scrollViewRef.current?.flashScrollIndicators();
    }
  }, [isCurrent]);

  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, animatedStyle]}
    >
      <DeckCard card={card} scrollViewRef={scrollViewRef} />
    </Animated.View>
  );
}

interface DeckPagerProps {
  cardIndex: number;
  cards: GrammarCard[];
  onCardIndexChange: (cardIndex: number) => void;
}

/** Swipes through `cards` in the reading direction. Transforms and gestures are never mirrored by the layout. */
export function DeckPager({
  cards,
  cardIndex,
  onCardIndexChange,
}: DeckPagerProps): ReactNode {
  const { width } = useWindowDimensions();
  const pageOffset = useTextDirection() === "rtl" ? -width : width;
  const position = useSharedValue(cardIndex);
  const maxPosition = cards.length - 1 + MAX_OVERSCROLL;
  // The neighbors of the current card are mounted after it has been drawn.
  const deferredIndex = useDeferredValue<number | null>(cardIndex, null);

  useEffect(() => {
    position.set(withSpring(cardIndex, PAGE_SPRING));
  }, [cardIndex, position]);

  function finishSwipe(distance: number, velocity: number): void {
    const step = getSwipeStep(distance, velocity);
    const nextIndex = clampCardIndex(cardIndex + step, cards.length);
    if (nextIndex === cardIndex) {
      position.set(withSpring(cardIndex, PAGE_SPRING));
    } else {
      onCardIndexChange(nextIndex);
    }
  }

  function isMounted(index: number): boolean {
    const isNeighbor =
      deferredIndex !== null && Math.abs(index - deferredIndex) <= 1;
    return index === cardIndex || isNeighbor;
  }

  const swipeGesture = Gesture.Pan()
    .withTestId("deck-swipe")
    .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
    .failOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
    .onChange(({ changeX }) => {
      const nextPosition = position.get() - changeX / pageOffset;
      position.set(clamp(nextPosition, -MAX_OVERSCROLL, maxPosition));
    })
    .onEnd(({ translationX, velocityX }) => {
      scheduleOnRN(
        finishSwipe,
        -translationX / pageOffset,
        -velocityX / pageOffset
      );
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View className="flex-1 overflow-hidden" collapsable={false}>
        {cards.map((card, index) =>
          isMounted(index) ? (
            <DeckPage
              card={card}
              index={index}
              isCurrent={index === cardIndex}
              key={card.title}
              pageOffset={pageOffset}
              position={position}
            />
          ) : null
        )}
      </View>
    </GestureDetector>
  );
}
