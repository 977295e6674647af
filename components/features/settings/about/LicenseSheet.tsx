import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import licenseBundle from '@/assets/generated/licenses.json';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { LicenseNotice } from '@/src/content/licenses';

interface LicenseSheetProps {
  notice: LicenseNotice;
  onDismiss: () => void;
}

export function LicenseSheet({ notice, onDismiss }: LicenseSheetProps): ReactNode {
  return (
    <Sheet title={notice.name} onDismiss={onDismiss}>
      <FlatList
        data={notice.paragraphIndexes}
        initialNumToRender={24}
        renderItem={({ item: paragraphIndex }) => (
          <Text variant="bodySmall" className="px-5 pb-3">
            {licenseBundle.paragraphs[paragraphIndex]}
          </Text>
        )}
      />
    </Sheet>
  );
}
