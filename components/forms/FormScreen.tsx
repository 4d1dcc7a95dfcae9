import type { Href } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { goBack } from '@/lib/navigation';
import { makeStyles } from '@/lib/theme';

import { Button } from './Button';
import { DiscardGuard } from './DiscardGuard';

type Props = {
  title: string;
  back: Href & string;
  picture?: ReactNode;
  unsaved: boolean;
  saving: boolean;
  /** The form has done its job, and closes. */
  done: boolean;
  /** Why the save failed, unless a field already says so. */
  error: unknown;
  onSave: () => unknown;
  children: ReactNode;
};

export function FormScreen({
  title,
  back,
  picture,
  unsaved,
  saving,
  done,
  error,
  onSave,
  children,
}: Props) {
  const styles = useStyles();
  const { t } = useTranslation();

  // Leaves from an effect, so that the guard below has already let go.
  useEffect(() => {
    if (done) goBack(back);
  }, [done, back]);

  return (
    <Screen
      width="form"
      header={<Header title={title} back={back} />}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={t('save')} busy={saving || done} onPress={onSave} />
        </>
      }
    >
      {picture ? <View style={styles.picture}>{picture}</View> : null}
      {children}
      <DiscardGuard unsaved={unsaved && !done} />
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  picture: { alignItems: 'center', paddingVertical: space.sm },
}));
