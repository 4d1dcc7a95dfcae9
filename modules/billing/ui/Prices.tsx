import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/forms/Touchable';
import { Text } from '@/components/Text';
import type { Product } from '@/lib/services';
import { makeStyles } from '@/lib/theme';

type Props = { products: Product[]; chosenId: string; onChoose: (id: string) => void };

export function Prices({ products, chosenId, onChoose }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('billing');
  return (
    <View role="radiogroup" aria-label={t('title')} style={styles.prices}>
      {products.map(({ id, price, period }) => (
        <Touchable
          key={id}
          role="radio"
          aria-checked={id === chosenId}
          style={[styles.box, id === chosenId && styles.chosen]}
          onPress={() => onChoose(id)}
        >
          <Text variant="strong" center>
            {t(`periods.${period}.name`)}
          </Text>
          <View style={styles.price}>
            <Text variant="display" color="violet" onTint>
              {price}
            </Text>
            <Text>{t(`periods.${period}.per`)}</Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, space, radius }) => ({
  prices: { gap: space.sm },
  box: {
    padding: space.md,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radius.control,
  },
  chosen: { borderColor: tones.violet.vivid, backgroundColor: tones.violet.tint },
  price: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: space.sm,
  },
}));
