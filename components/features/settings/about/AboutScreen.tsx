import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, type ListRenderItem } from 'react-native';

import licenseBundle from '@/assets/generated/licenses.json';
import { Screen } from '@/components/layout/Screen';
import { useScrollContentStyle } from '@/components/layout/ScreenScrollView';
import { StackHeader } from '@/components/layout/StackHeader';
import { LinkRow } from '@/components/ui/ListRow';
import type { LicenseNotice } from '@/src/content/licenses';

import { AboutSummary } from './AboutSummary';
import { LicenseSheet } from './LicenseSheet';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const contentStyle = useScrollContentStyle();
  const [selectedNotice, setSelectedNotice] = useState<LicenseNotice | null>(null);
  const renderNotice = useCallback<ListRenderItem<LicenseNotice>>(
    ({ item: notice }) => (
      <View className="mx-1 border-b border-border py-3">
        <LinkRow
          title={notice.name}
          detail={notice.license}
          onPress={() => setSelectedNotice(notice)}
        />
      </View>
    ),
    [],
  );
  return (
    <Screen hasHeaderGradient>
      <StackHeader title={t('settings.about.title')} />
      <FlatList
        data={licenseBundle.notices}
        keyExtractor={(notice) => notice.name}
        renderItem={renderNotice}
        ListHeaderComponent={AboutSummary}
        contentContainerStyle={{ ...contentStyle, gap: 0 }}
        windowSize={7}
      />
      {selectedNotice && (
        <LicenseSheet notice={selectedNotice} onDismiss={() => setSelectedNotice(null)} />
      )}
    </Screen>
  );
}
