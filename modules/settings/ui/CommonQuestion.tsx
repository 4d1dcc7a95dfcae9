import { useState } from 'react';

import { Icon } from '@/components/Icon';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { Text } from '@/components/Text';
import { makeStyles } from '@/lib/theme';

type Props = { question: string; answer: string };

export function CommonQuestion({ question, answer }: Props) {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  return (
    <>
      <SettingsRow
        label={question}
        aria-expanded={open}
        trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} color="muted" />}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Text color="muted" style={styles.answer}>
          {answer}
        </Text>
      )}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  answer: { paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
