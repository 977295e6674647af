import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import licenseBundle from '@/assets/generated/licenses.json';
import { Callout } from '@/components/ui/Callout';
import { ListCard } from '@/components/ui/ListCard';
import { Mascot } from '@/components/ui/Mascot';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { t } from '@/src/i18n/i18n';
import { useCatalog } from '@/src/services/useCatalog';

import { APP_VERSION } from '../appVersion';

function VersionRow({ label, version }: { label: string; version: string }): ReactNode {
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="label">{label}</Text>
      <Text variant="bodySmall" font="mono" color="textMuted">
        {version}
      </Text>
    </View>
  );
}

/** The header of the list of licences. */
export function AboutSummary(): ReactNode {
  const catalog = useCatalog();
  return (
    <View className="gap-3 pb-3">
      <View className="items-center pb-2">
        <Mascot pose="default" size={112} />
        <Text variant="display">{t('settings.about.appName')}</Text>
        <Text variant="caption" className="text-center">
          {t('settings.about.tagline')}
        </Text>
      </View>
      <ListCard>
        <VersionRow label={t('settings.about.appVersion')} version={APP_VERSION} />
        <VersionRow label={t('settings.about.contentVersion')} version={catalog.version} />
        <VersionRow
          label={t('settings.about.pythonVersion')}
          version={licenseBundle.pythonVersion}
        />
      </ListCard>
      <Callout title={t('settings.about.privacyTitle')} icon={ShieldCheck} tone="primary">
        <Text variant="bodySmall">{t('settings.about.privacyMessage')}</Text>
      </Callout>
      <SectionLabel label={t('settings.about.licenses')} />
    </View>
  );
}
