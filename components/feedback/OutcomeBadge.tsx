import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import type { Tone } from '@/lib/theme';
import type { Outcome } from '@/schemas/sessions';

import { Pill } from './Pill';

type Props = { outcome: Outcome };

/** Each outcome has a sign of its own, so that none depends on colour. */
export const OUTCOME_LOOK = {
  solved_alone: { tone: 'green', icon: 'star' },
  solved_with_hints: { tone: 'blue', icon: 'check-circle' },
  revealed: { tone: 'amber', icon: 'eye' },
  abandoned: { tone: 'grey', icon: 'pause-circle' },
} as const satisfies Record<Outcome, { tone: Tone; icon: IconName }>;

export function OutcomeBadge({ outcome }: Props) {
  const { t } = useTranslation();
  return <Pill label={t(`outcomes.${outcome}`)} {...OUTCOME_LOOK[outcome]} />;
}
