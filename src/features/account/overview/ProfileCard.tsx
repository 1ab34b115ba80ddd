import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Account } from '@/api';
import { Decoration, GradientCard, Icon, IconDisc, ScalePressable, Text } from '@/components';
import { useTranslation } from '@/locales';
import { fixedColors, gradients, motion, spacing } from '@/theme';

export const PROFILE_CARD_HEIGHT = 96;

export function ProfileCard({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScalePressable
      pressScale={motion.cardPressScale}
      aria-label={`${t('account.profile.edit')}: ${account.name}, ${account.email}`}
      onPress={() => router.push('/account/profile')}
    >
      <GradientCard gradient={gradients.orange} style={styles.card}>
        <Decoration>
          <IconDisc
            icon="account"
            size={56}
            color={fixedColors.ink}
            background={fixedColors.white}
          />
        </Decoration>
        <View style={styles.identity}>
          <Text variant="heading" numberOfLines={2}>
            {account.name}
          </Text>
          <Text variant="secondary" numberOfLines={1} ellipsizeMode="middle">
            {account.email}
          </Text>
        </View>
        <Icon name="pencil-outline" />
      </GradientCard>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: PROFILE_CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  identity: { flex: 1 },
});
