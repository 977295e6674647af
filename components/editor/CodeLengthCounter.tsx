import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { TintedView } from '@/components/ui/TintedView';
import { t } from '@/src/i18n/i18n';
import { countCodePoints, MAX_CODE_LENGTH } from '@/src/python/limits';

const MIN_COUNTED_LENGTH = MAX_CODE_LENGTH * 0.9;

/** Appears when `code` is near MAX_CODE_LENGTH or past it. */
export function CodeLengthCounter({ code }: { code: string }): ReactNode {
  const length = countCodePoints(code);
  if (length < MIN_COUNTED_LENGTH) return null;

  const isTooLong = length > MAX_CODE_LENGTH;
  const tone = isTooLong ? 'danger' : 'warning';
  return (
    <TintedView tone={tone} className="items-end px-3.5 py-1.5">
      <Text variant="badge" color={tone} isScaleLimited>
        {t(isTooLong ? 'editor.lengthOverLimit' : 'editor.lengthNearLimit', {
          length,
          maxLength: MAX_CODE_LENGTH,
        })}
      </Text>
    </TintedView>
  );
}
