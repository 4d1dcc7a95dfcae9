import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/feedback/Sheet';
import { Button } from '@/components/forms/Button';
import { Touchable } from '@/components/forms/Touchable';
import { Avatar } from '@/components/layout/Avatar';
import { Text } from '@/components/Text';
import { makeStyles } from '@/lib/theme';
import { useHandOver } from '@/modules/auth/data/useHandOver';
import { useSignOut } from '@/modules/auth/data/useSignOut';

type Props = { name: string };

export function ProfileMenu({ name }: Props) {
  const styles = useStyles();
  const { t } = useTranslation(['tutor', 'common']);
  const [open, setOpen] = useState(false);
  const handOver = useHandOver();
  const signOut = useSignOut();

  const leaveBy = (leave: () => Promise<void>) => () => {
    setOpen(false);
    return leave();
  };
  return (
    <>
      <Touchable aria-label={t('menu.open')} onPress={() => setOpen(true)} style={styles.ring}>
        <Avatar name={name} size={40} />
      </Touchable>
      <Sheet visible={open} title={name} onClose={() => setOpen(false)}>
        <Text color="muted">{t('menu.note')}</Text>
        <Button icon="users" label={t('menu.switch')} onPress={leaveBy(handOver)} />
        <Button
          icon="log-out"
          variant="outline"
          tone="grey"
          label={t('common:signOut')}
          onPress={leaveBy(signOut)}
        />
      </Sheet>
    </>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  ring: { borderWidth: 2, borderColor: colors.onSolid, borderRadius: radius.round },
}));
