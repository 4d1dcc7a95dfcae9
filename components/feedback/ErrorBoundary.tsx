import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { makeStyles } from '@/lib/theme';

import { EmptyState } from './EmptyState';

/** What the router shows in place of a layout or screen that threw. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState
        scene="error"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('retry'), icon: 'refresh-cw', onPress: retry }}
      />
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1 },
}));
