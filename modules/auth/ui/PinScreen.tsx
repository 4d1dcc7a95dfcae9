import { Redirect, useLocalSearchParams } from 'expo-router';

import { isApiError } from '@/lib/api';

import { useRoster } from '../data/useRoster';
import { PinEntry } from './PinEntry';

export function PinScreen() {
  const { childId } = useLocalSearchParams<{ childId?: string }>();
  const { familyCode, roster } = useRoster();
  const child = roster.data?.children.find(({ id }) => id === childId);

  if (!familyCode || !child || isApiError(roster.error, 'not_found')) {
    return <Redirect href="/sign-in/child" />;
  }
  return <PinEntry key={child.id} familyCode={familyCode} child={child} />;
}
