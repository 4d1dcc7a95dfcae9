import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/forms/IconButton';
import { Text } from '@/components/Text';
import { goBack } from '@/lib/navigation';
import { makeStyles } from '@/lib/theme';

type Props = {
  title: string;
  subtitle?: string;
  /** Shows a back button. It leads here when the screen was opened directly. */
  back?: Href;
  leading?: ReactNode;
  actions?: ReactNode;
};

const LETTER_WIDTH = 11;
const CONTROL_WIDTH = 72;
const MAX_TEXT_SCALE = 1.3;

export function Header({ title, subtitle, back, leading, actions }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const room = width - CONTROL_WIDTH * [back, leading, actions].filter(Boolean).length;
  const isLong = title.length * LETTER_WIDTH * Math.min(fontScale, MAX_TEXT_SCALE) > room;

  return (
    <View style={[styles.header, back !== undefined && styles.withBack]}>
      {back !== undefined && (
        <IconButton icon="arrow-left" label={t('back')} onPress={() => goBack(back)} />
      )}
      {leading}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={isLong ? 'strong' : 'header'}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="secondary"
            color="muted"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            numberOfLines={2}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  header: {
    minHeight: 61,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  withBack: { paddingLeft: space.xs },
  titles: { flex: 1 },
}));
