import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Mark } from '@/components/art/Mark';
import { QueryView } from '@/components/feedback/QueryView';
import { Hero } from '@/components/layout/Hero';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import { useRefresh } from '@/lib/useRefresh';
import { subjectsQuery, useSubjects } from '@/modules/subjects/data/useSubjects';
import { useSignedInChild } from '@/state/sign-in';

import { profileQuery, useProfile } from '../../data/useProfile';
import { OpenSessionCard } from './OpenSessionCard';
import { ProfileMenu } from './ProfileMenu';
import { SubjectGrid } from './SubjectGrid';

const SHOWN = [profileQuery.queryKey, subjectsQuery.queryKey];
const ROOM_FOR_MARK = 360;

export function SubjectPickerScreen() {
  const { t } = useTranslation('tutor', { keyPrefix: 'home' });
  const { width, height, fontScale } = useWindowDimensions();
  const markSize = Math.round(Math.min(width, height) * 0.15);
  const refresh = useRefresh(SHOWN);
  const subjects = useSubjects();
  const profile = useProfile();
  const child = useSignedInChild();
  const name = profile?.name ?? child?.name ?? '';

  return (
    <Screen
      width="wide"
      onRefresh={refresh}
      hero={
        <Hero
          leading={width / fontScale >= ROOM_FOR_MARK && <Mark size={markSize} />}
          title={t('greeting', { name })}
          subtitle={t('prompt')}
          actions={<ProfileMenu name={name} />}
        >
          {profile?.openSession && <OpenSessionCard session={profile.openSession} />}
        </Hero>
      }
    >
      <Text role="heading" variant="header">
        {t('subjects')}
      </Text>
      <QueryView query={subjects}>{(list) => <SubjectGrid subjects={list} />}</QueryView>
    </Screen>
  );
}
