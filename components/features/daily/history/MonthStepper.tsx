import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { stepMonth } from '@/src/domain/dailyHistory';
import { t } from '@/src/i18n/i18n';
import type { LocalMonth } from '@/src/time/calendar';
import { formatLocalMonth } from '@/src/time/formatLocalDate';

const MONTHS_PER_YEAR = 12;

const STEPS = {
  previousYear: { icon: ChevronsLeft, monthCount: -MONTHS_PER_YEAR },
  previousMonth: { icon: ChevronLeft, monthCount: -1 },
  nextMonth: { icon: ChevronRight, monthCount: 1 },
  nextYear: { icon: ChevronsRight, monthCount: MONTHS_PER_YEAR },
};

interface MonthStepperProps {
  month: LocalMonth;
  months: LocalMonth[];
  onChange: (month: LocalMonth) => void;
}

export function MonthStepper({ month, months, onChange }: MonthStepperProps): ReactNode {
  const title = formatLocalMonth(month);
  const hasYearSteps = months.length > MONTHS_PER_YEAR;
  useAnnouncement(title);

  function renderStep(name: keyof typeof STEPS): ReactNode {
    const targetMonth = stepMonth(months, month, STEPS[name].monthCount);
    return (
      <IconButton
        isRepeatable
        variant="plain"
        icon={STEPS[name].icon}
        label={t(`daily.history.${name}`)}
        disabled={targetMonth === month}
        onPress={() => onChange(targetMonth)}
      />
    );
  }

  return (
    <View className="flex-row items-center">
      {hasYearSteps && renderStep('previousYear')}
      {renderStep('previousMonth')}
      <Text role="heading" variant="label" isScaleLimited className="flex-1 text-center">
        {title}
      </Text>
      {renderStep('nextMonth')}
      {hasYearSteps && renderStep('nextYear')}
    </View>
  );
}
