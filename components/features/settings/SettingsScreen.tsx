import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { StackHeader } from '@/components/layout/StackHeader';
import { useScrollContainer } from '@/components/layout/useScrollContainer';
import { ScrollIntoViewContext } from '@/components/layout/useScrollIntoView';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { LinkRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { t } from '@/src/i18n/i18n';
import type { RootScreenProps } from '@/src/navigation/routes';

import { AppearanceCard } from './AppearanceCard';
import { APP_VERSION } from './appVersion';
import { ReminderCard } from './reminder/ReminderCard';
import { ResetProgressRow } from './ResetProgressRow';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactNode {
  const { scrollViewRef, contentRef, handleViewportLayout, handleScroll, scrollIntoView } =
    useScrollContainer();
  return (
    <Screen hasHeaderGradient>
      <StackHeader title={t('common.settings')} />
      <ScreenScrollView
        ref={scrollViewRef}
        scrollEventThrottle={16}
        onLayout={handleViewportLayout}
        onScroll={handleScroll}
      >
        <ScrollIntoViewContext value={scrollIntoView}>
          <View ref={contentRef} className="gap-3">
            <SectionLabel label={t('settings.appearance.title')} />
            <AppearanceCard />
            <SectionLabel label={t('settings.reminder.title')} />
            <ReminderCard />
            <SectionLabel label={t('settings.dataTitle')} />
            <ListCard>
              <LinkRow
                title={t('settings.about.title')}
                leading={<IconTile icon={Info} tone="primary" />}
                onPress={() => navigation.navigate('About')}
              />
              <ResetProgressRow />
            </ListCard>
            <Text variant="caption" className="mt-1 text-center">
              {t('settings.appVersion', { version: APP_VERSION })}
            </Text>
          </View>
        </ScrollIntoViewContext>
      </ScreenScrollView>
    </Screen>
  );
}
