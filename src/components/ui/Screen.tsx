import { LinearGradient } from 'expo-linear-gradient';
import { createContext, use, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, tones, withAlpha, type Tone } from '@/constants/theme';
import { OfflineBanner } from './OfflineBanner';
import { getUsableData, QueryPlaceholder, type QueryState, type SkeletonLayout } from './QueryView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { usePullToRefresh } from './usePullToRefresh';

/** The scroll offset at which a hero's header turns opaque and shows its title. */
const HERO_COLLAPSE_OFFSET = 150;
const KEYBOARD_CLEARANCE = 100;

const BottomPaddingContext = createContext(0);

/** The padding that keeps the end of a list clear of the tab bar and the home indicator. */
export const useBottomPadding = () => use(BottomPaddingContext);

export interface ScreenProps extends ScreenHeaderProps {
  children?: ReactNode;
  /** `scroll` pads and scrolls the children. `fill` gives them the whole area, for a list. */
  layout?: 'scroll' | 'fill';
  /** One of the five tabs: no back button, a large title, and room for the tab bar. */
  isTab?: boolean;
  /** A `Hero`, which scrolls under the header. */
  hero?: ReactNode;
  /** Follows the hero, and stays under the header once it has scrolled there. */
  pinnedBar?: ReactNode;
  /** Stays below the header, such as a segmented control. */
  toolbar?: ReactNode;
  /** An `ActionBar`, which stays above the keyboard. */
  footer?: ReactNode;
  /** A wash of color from the top edge. */
  glow?: Tone;
  gap?: number;
  onRefresh?: () => Promise<unknown>;
}

function Glow({ tone }: { tone: Tone }) {
  return (
    <LinearGradient
      colors={[withAlpha(tones[tone].color, 0.16), withAlpha(tones[tone].color, 0)]}
      style={styles.glow}
    />
  );
}

export function Screen({
  children,
  layout = 'scroll',
  isTab,
  hero,
  pinnedBar,
  toolbar,
  footer,
  glow,
  gap = 16,
  onRefresh,
  ...headerProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isBarPinned, setIsBarPinned] = useState(false);
  const barOffset = useRef(Infinity);
  const hasHero = hero !== undefined;
  const isOverImage = hasHero && !isScrolled;
  const bottomPadding =
    sizes.gutter + (footer ? 0 : insets.bottom) + (isTab ? sizes.tabBar + sizes.gutter : 0);

  function handleScroll(offsetY: number) {
    setIsScrolled(hasHero && offsetY > HERO_COLLAPSE_OFFSET);
    setIsBarPinned(offsetY + insets.top + sizes.header > barOffset.current);
  }

  const header = (
    <View
      style={[
        { paddingTop: insets.top },
        hasHero && styles.floatingHeader,
        hasHero && isScrolled && styles.opaqueHeader,
      ]}
    >
      <ScreenHeader
        {...(isTab && { backButton: 'none', isTitleLarge: true })}
        {...headerProps}
        title={isOverImage ? undefined : headerProps.title}
        isOverImage={isOverImage}
      />
      <OfflineBanner />
      {isBarPinned && <View style={styles.pinnedBar}>{pinnedBar}</View>}
      {toolbar !== undefined && <View style={styles.toolbar}>{toolbar}</View>}
    </View>
  );

  return (
    <BottomPaddingContext value={bottomPadding}>
      <View style={styles.screen}>
        {glow && <Glow tone={glow} />}
        {header}
        {layout === 'fill' ? (
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={footer ? -insets.bottom : 0}
            style={styles.fill}
          >
            <View style={styles.fill}>{children}</View>
            {footer}
          </KeyboardAvoidingView>
        ) : (
          <>
            <KeyboardAwareScrollView
              bottomOffset={KEYBOARD_CLEARANCE}
              keyboardShouldPersistTaps="handled"
              showsVerticalScrollIndicator={false}
              refreshControl={refreshControl}
              scrollEventThrottle={32}
              onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.y)}
              style={styles.fill}
              contentContainerStyle={styles.scrollContent}
            >
              {hero}
              {pinnedBar !== undefined && (
                <View
                  aria-hidden={isBarPinned}
                  onLayout={({ nativeEvent }) => (barOffset.current = nativeEvent.layout.y)}
                  style={[styles.pinnedBar, styles.inlineBar]}
                >
                  {pinnedBar}
                </View>
              )}
              <View
                style={[
                  styles.content,
                  { gap, paddingTop: hasHero ? 12 : 4, paddingBottom: bottomPadding },
                ]}
              >
                {children}
              </View>
            </KeyboardAwareScrollView>
            <KeyboardStickyView offset={{ opened: insets.bottom }}>{footer}</KeyboardStickyView>
          </>
        )}
      </View>
    </BottomPaddingContext>
  );
}

interface QueryScreenProps<Data> extends Pick<ScreenHeaderProps, 'title' | 'backButton'> {
  query: QueryState<Data>;
  skeleton?: SkeletonLayout;
  /** Returns the loaded `Screen`. */
  children: (data: Data) => ReactNode;
}

/** For a screen that depends on one record: a plain screen holds its loading and error states. */
export function QueryScreen<Data>({
  query,
  skeleton = { heights: [300, 72, 120] },
  children,
  ...headerProps
}: QueryScreenProps<Data>) {
  const data = getUsableData(query);
  if (data !== undefined) return children(data);
  return (
    <Screen {...headerProps}>
      <QueryPlaceholder query={query} skeleton={skeleton} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  fill: { flex: 1 },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 320, pointerEvents: 'none' },
  floatingHeader: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  opaqueHeader: { backgroundColor: colors.canvas },
  toolbar: { paddingHorizontal: sizes.gutter, paddingBottom: 12, gap: 8 },
  pinnedBar: { paddingHorizontal: sizes.gutter },
  inlineBar: { marginTop: 8 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: sizes.gutter },
});
