import { use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { makeStyles, useTheme, type Gradient } from '@/lib/theme';

import { Column, type ColumnWidth } from './Column';
import { LightStatusBar } from './LightStatusBar';
import { InDetailPane, ScreenLook, TabBarEdge } from './screen-context';
import { Scroller } from './Scroller';

type Props = {
  /** A `Header`, which stays in place. */
  header?: ReactNode;
  /** A `Hero`, which scrolls away with the content. */
  hero?: ReactNode;
  gradient?: Gradient;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Off for a screen that brings its own list. Its children then get no padding. */
  scroll?: boolean;
  width?: ColumnWidth;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
};

export function Screen({
  header,
  hero,
  gradient = 'green',
  footer,
  scroll = true,
  width = 'readable',
  onRefresh,
  children,
}: Props) {
  const styles = useStyles();
  const { colors, gradients } = useTheme();
  const barEdge = use(TabBarEdge);
  const insets = { ...useSafeAreaInsets(), ...(barEdge && { [barEdge]: 0 }) };
  const [footerHeight, setFooterHeight] = useState(0);

  const barColor = hero ? gradients[gradient][0] : header ? colors.card : colors.page;
  const banner = !use(InDetailPane) && (
    <Column width={width}>
      <OfflineBanner style={styles.banner} />
    </Column>
  );
  const footerBar = footer ? (
    <View
      style={[styles.footer, { paddingBottom: insets.bottom }]}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <Column width={width} style={scroll && styles.footerContent}>
        {footer}
      </Column>
    </View>
  ) : null;

  return (
    <ScreenLook value={{ gradient, width }}>
      <View style={[styles.page, { paddingLeft: insets.left, paddingRight: insets.right }]}>
        {hero ? <LightStatusBar /> : null}
        <View style={{ height: insets.top, backgroundColor: barColor }} />
        {header}
        {scroll ? (
          <>
            <Scroller onRefresh={onRefresh} covered={footerHeight}>
              {hero}
              {banner}
              <Column
                width={width}
                style={[styles.content, !footer && { marginBottom: insets.bottom }]}
              >
                {children}
              </Column>
            </Scroller>
            <KeyboardStickyView offset={{ opened: insets.bottom }}>{footerBar}</KeyboardStickyView>
          </>
        ) : (
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={styles.fill}
          >
            {hero}
            {banner}
            <Column width={width} style={styles.fill}>
              {children}
            </Column>
            {footerBar}
          </KeyboardAvoidingView>
        )}
      </View>
    </ScreenLook>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg },
  banner: { paddingHorizontal: space.lg, paddingTop: space.md },
  footer: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.card },
  footerContent: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
