import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Mark } from '@/components/art/Mark';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { IconButton } from '@/components/forms/IconButton';
import { Backdrop } from '@/components/layout/Backdrop';
import { Column } from '@/components/layout/Column';
import { LightStatusBar } from '@/components/layout/LightStatusBar';
import { Scroller } from '@/components/layout/Scroller';
import { Text } from '@/components/Text';
import { goBack } from '@/lib/navigation';
import { makeStyles, useIsTablet } from '@/lib/theme';

type Props = {
  title: string;
  subtitle?: string;
  /** Drawn as large as the screen allows. The mark, unless given. */
  picture?: (size: number) => ReactNode;
  /** More under the title, shown only where there is room. */
  extra?: ReactNode;
  back?: Href;
  corner?: ReactNode;
  children: ReactNode;
};

const ROOMY_HEIGHT = 760;

/** A greeting on the full-screen gradient, with a card below it, or beside it on a wide tablet. */
export function AuthScaffold({ title, subtitle, picture, extra, back, corner, children }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const isTablet = useIsTablet();
  const sideBySide = isTablet && width > height;
  const roomy = sideBySide || height >= ROOMY_HEIGHT;
  const pictureSize = Math.round(height * (isTablet ? 0.17 : 0.115));

  return (
    <Backdrop gradient="green" style={styles.fill}>
      <LightStatusBar />
      <SafeAreaView style={styles.fill}>
        <Scroller>
          <Column>
            <OfflineBanner style={styles.edge} />
          </Column>
          {corner ? <View style={[styles.edge, styles.corner]}>{corner}</View> : null}
          <View style={[styles.stage, sideBySide && styles.sideBySide]}>
            {back !== undefined && (
              <View style={styles.back}>
                <IconButton
                  icon="arrow-left"
                  variant="glass"
                  label={t('back')}
                  onPress={() => goBack(back)}
                />
              </View>
            )}
            <Column width="form" style={[styles.greeting, sideBySide && styles.fill]}>
              {picture ? picture(pictureSize) : <Mark size={pictureSize} />}
              <Text
                role="heading"
                variant={roomy ? 'display' : 'title'}
                color="onSolid"
                center
                style={styles.title}
              >
                {title}
              </Text>
              {subtitle ? (
                <Text color="onSolid" center style={styles.subtitle}>
                  {subtitle}
                </Text>
              ) : null}
              {roomy && extra}
            </Column>
            <Column
              width="form"
              style={[styles.card, roomy && styles.roomyCard, sideBySide && styles.fill]}
            >
              {children}
            </Column>
          </View>
        </Scroller>
      </SafeAreaView>
    </Backdrop>
  );
}

const useStyles = makeStyles(({ colors, space, radius, shadow }) => ({
  fill: { flex: 1 },
  edge: { paddingHorizontal: space.lg, paddingTop: space.lg },
  corner: { alignSelf: 'flex-end' },
  back: { position: 'absolute', zIndex: 1, top: space.lg, left: space.lg },
  stage: { flexGrow: 1, justifyContent: 'center', gap: space.xl, padding: space.lg },
  sideBySide: { flexDirection: 'row', gap: space.xxl * 2, paddingHorizontal: space.xxl * 2 },
  greeting: { alignItems: 'center', gap: space.xs },
  title: { alignSelf: 'stretch', marginTop: space.xs },
  subtitle: { maxWidth: 320 },
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.panel,
    backgroundColor: colors.card,
    ...shadow.raised,
  },
  roomyCard: { padding: space.xl },
}));
