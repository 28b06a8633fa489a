import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, HeadlineCard, Icon, Text, Touchable } from '@/components/ui';
import { useCurrentUser } from '@/contexts/session';

export function ProfileCard(): ReactNode {
  const { fullName, email } = useCurrentUser();
  return (
    <Touchable aria-label={`Profile: ${fullName}`} onPress={() => router.push('/profile')}>
      <HeadlineCard style={styles.card}>
        <Avatar fullName={fullName} size={56} tone="onGradient" />
        <View style={styles.details}>
          <Text variant="section" tone="onGradient">
            {fullName}
          </Text>
          <Text variant="caption" tone="onGradient">
            {email}
          </Text>
        </View>
        <Icon name="chevron-right" tone="onGradient" />
      </HeadlineCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1 },
});
