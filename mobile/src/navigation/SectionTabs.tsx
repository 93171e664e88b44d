import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router/tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTotalUnread } from '@/features/chat/rooms';
import { defineStrings, useStrings } from '@/i18n/strings';
import { feelSelection } from '@/services/haptics';
import { READING_WIDTH, spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { sceneLayout } from './scenes';

const strings = defineStrings({
  index: ['홈', 'Home'],
  community: ['커뮤니티', 'Community'],
  meetups: ['모임', 'Meetups'],
  chats: ['채팅', 'Chats'],
  profile: ['프로필', 'Profile'],
  unread: ['{label}, 안 읽은 메시지 {count}개', '{label}, {count} unread'],
});

const SECTIONS = [
  { name: 'index', icon: 'home' },
  { name: 'meetups', icon: 'people' },
  { name: 'community', icon: 'newspaper' },
  { name: 'chats', icon: 'chatbubbles' },
  { name: 'profile', icon: 'person' },
] as const;

function SectionBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const t = useStrings(strings);
  const unread = useTotalUnread();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {SECTIONS.map(({ name, icon }) => {
          const isActive = state.routes[state.index]?.name === name;
          const count = name === 'chats' ? unread : 0;
          const tone = isActive ? 'accentStrong' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              aria-label={count > 0 ? t('unread', { label: t(name), count }) : t(name)}
              style={styles.tab}
              onPress={() => {
                feelSelection();
                navigation.navigate(name);
              }}
            >
              {isActive && <View style={styles.line} />}
              <Icon name={isActive ? icon : `${icon}-outline`} size={23} tone={tone} />
              <Text
                as={isActive ? 'kicker' : 'caption'}
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {t(name)}
              </Text>
              <CountBadge count={count} style={styles.badge} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function SectionTabs(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={sceneLayout}
      tabBar={(props) => <SectionBar {...props} />}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { borderTopWidth: 1, borderColor: palette.hairline, backgroundColor: palette.card },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', paddingTop: 10, paddingBottom: spacing.sm, gap: 2 },
  label: { fontSize: 11, letterSpacing: -0.2 },
  line: { position: 'absolute', top: -1, width: 42, height: 2, backgroundColor: palette.accent },
  badge: { position: 'absolute', top: 4, left: '55%' },
}));
