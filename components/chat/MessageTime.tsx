import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/useFormat';
import type { Message } from '@/schemas/sessions';

type Props = { message: Message };

export function MessageTime({ message }: Props) {
  return (
    <Text variant="caption" color="muted">
      {useFormat().time(message.createdAt)}
    </Text>
  );
}
