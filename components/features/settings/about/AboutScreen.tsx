import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import licenseBundle from '@/assets/generated/licenses.json';
import { Screen } from '@/components/layout/Screen';
import { useScrollContentStyle } from '@/components/layout/ScreenScrollView';
import { StackHeader } from '@/components/layout/StackHeader';
import type { LicenseNotice } from '@/src/content/licenses';
import { t } from '@/src/i18n/i18n';

import { AboutSummary } from './AboutSummary';
import { LicenseRow } from './LicenseRow';
import { LicenseSheet } from './LicenseSheet';

export function AboutScreen(): ReactNode {
  const contentStyle = useScrollContentStyle();
  const [selectedNotice, setSelectedNotice] = useState<LicenseNotice | null>(null);
  return (
    <Screen hasHeaderGradient>
      <StackHeader title={t('settings.about.title')} />
      <FlatList
        data={licenseBundle.notices}
        keyExtractor={(notice) => notice.name}
        renderItem={({ item }) => <LicenseRow notice={item} onSelect={setSelectedNotice} />}
        ListHeaderComponent={AboutSummary}
        contentContainerStyle={{ ...contentStyle, gap: 0 }}
        windowSize={3}
      />
      {selectedNotice && (
        <LicenseSheet notice={selectedNotice} onDismiss={() => setSelectedNotice(null)} />
      )}
    </Screen>
  );
}
