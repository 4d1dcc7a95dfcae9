import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { IconButton } from '@/components/forms/IconButton';
import { Text } from '@/components/Text';
import { ApiError, isApiError } from '@/lib/api';
import { useErrorMessage } from '@/lib/i18n/useErrorMessage';
import { useServices } from '@/lib/services';
import { makeStyles, useInk } from '@/lib/theme';
import type { DraftPhoto } from '@/state/drafts';

import { uploadQuery } from '../../data/upload';

type Props = { photo: DraftPhoto; onRemove: () => void };

const INKS = { uploading: 'muted', waiting: 'muted', failed: 'red', ready: 'green' } as const;

function stateOf(isFetching: boolean, error: unknown): keyof typeof INKS {
  if (isFetching) return 'uploading';
  if (isApiError(error, 'offline')) return 'waiting';
  return error ? 'failed' : 'ready';
}

export function PhotoPreview({ photo, onRemove }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('tutor', { keyPrefix: 'photo' });
  const errorMessage = useErrorMessage();
  const spinnerColor = useInk('blue');
  const { isFetching, error, refetch } = useQuery(uploadQuery(useServices().photos, photo));

  const state = stateOf(isFetching, error);
  const hasReason = state === 'failed' && error instanceof ApiError && error.details.reason;
  const status = hasReason ? errorMessage(error) : t(state);
  useAnnouncement(status);

  return (
    <View style={styles.preview}>
      <Image source={photo.uri} accessibilityLabel={t('yours')} style={styles.thumbnail} />
      <Text role="status" variant="label" color={INKS[state]} style={styles.status}>
        {status}
      </Text>
      {state === 'uploading' && <ActivityIndicator color={spinnerColor} aria-hidden />}
      {state === 'failed' && (
        <IconButton
          icon="refresh-cw"
          label={t('retry')}
          variant="solid"
          tone="blue"
          onPress={refetch}
        />
      )}
      <IconButton icon="x" label={t('remove')} onPress={onRemove} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.quiet,
  },
  thumbnail: { width: 56, height: 56, borderRadius: radius.control },
  status: { flex: 1, paddingLeft: space.md, paddingRight: space.xs },
}));
