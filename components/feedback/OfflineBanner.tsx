import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOnline } from '@/lib/connection';

import { Notice } from './Notice';

type Props = { style?: StyleProp<ViewStyle> };

export function OfflineBanner({ style }: Props) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <View style={style}>
      <Notice
        tone="amber"
        icon="wifi-off"
        title={t('offline.title')}
        message={t('offline.message')}
      />
    </View>
  );
}
