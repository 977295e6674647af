import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import licenseBundle from '@/assets/generated/licenses.json';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { getNoticeParagraphs, type LicenseNotice } from '@/src/content/licenses';

interface LicenseSheetProps {
  notice: LicenseNotice;
  onDismiss: () => void;
}

export function LicenseSheet({ notice, onDismiss }: LicenseSheetProps): ReactNode {
  return (
    <Sheet title={notice.name} onDismiss={onDismiss}>
      <FlatList
        data={getNoticeParagraphs(licenseBundle, notice)}
        initialNumToRender={24}
        renderItem={({ item: paragraph }) => (
          <Text variant="bodySmall" className="px-5 pb-3">
            {paragraph}
          </Text>
        )}
      />
    </Sheet>
  );
}
