import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { CheatSheetRow } from '@/src/content/cheatSheetTypes';
import { t } from '@/src/i18n/i18n';
import { useSettings } from '@/src/queries/settings';
import { getCodeLineHeight } from '@/src/theme/metrics';
import { useFontScale } from '@/src/theme/useFontScale';

import { CodeText } from '../CodeText';
import { listResults } from './describeRow';

/** The results of a cheat sheet's row, one a line. */
export function RowResults({ row }: { row: CheatSheetRow }): ReactNode {
  const lineHeight = getCodeLineHeight(useSettings().codeFontSize) * useFontScale();
  return (
    <>
      {listResults(row).map((text, index) => {
        const isError = text === row.error;
        const color = isError ? 'danger' : 'primary';
        return (
          <View key={index} className="flex-row gap-1.5">
            <View className="justify-center" style={{ height: lineHeight }}>
              <Icon icon={isError ? CircleX : ArrowRight} color={color} size={16} />
            </View>
            <CodeText color={color} className="flex-1">
              {text}
            </CodeText>
          </View>
        );
      })}
      {row.isResultVariable && (
        <Text variant="caption" color="primary" className="pl-[22px]">
          {t('reference.sheet.variableResult')}
        </Text>
      )}
    </>
  );
}
