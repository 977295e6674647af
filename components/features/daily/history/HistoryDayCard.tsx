import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InlineMarkdown } from '@/components/markdown/InlineMarkdown';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text, TextSpan } from '@/components/ui/Text';
import { stripInlineMarkdown } from '@/src/content/parseMarkdown';
import type { HistoryDay } from '@/src/domain/dailyHistory';
import { t } from '@/src/i18n/i18n';
import { useCatalog } from '@/src/services/useCatalog';
import { formatLocalDate } from '@/src/time/formatLocalDate';
import { addLocalDays, type LocalDate } from '@/src/time/localDate';

import { RESULT_APPEARANCES } from './resultAppearances';

function formatDayLabel(date: LocalDate, today: LocalDate): string {
  if (date === today) return t('common.today');
  return date === addLocalDays(today, -1) ? t('common.yesterday') : formatLocalDate(date);
}

function formatChosenOption({ question, chosenIndex }: HistoryDay): string | undefined {
  const option = chosenIndex === null ? undefined : question.options[chosenIndex];
  if (option === undefined) return undefined;
  if (question.optionFormat === 'text') return stripInlineMarkdown(option);
  const code = option.trimEnd();
  // Code of several lines starts on its own line, so that its lines stay aligned.
  return code.includes('\n') ? `\n${code}` : code;
}

interface HistoryDayCardProps {
  day: HistoryDay;
  today: LocalDate;
  onOpenDay: (day: HistoryDay) => void;
}

export function HistoryDayCard({ day, today, onOpenDay }: HistoryDayCardProps): ReactNode {
  const { question } = day;
  const lesson = useCatalog().getLesson(question.lessonId);
  const dateLabel = formatDayLabel(day.date, today);
  const resultLabel = t(`daily.history.results.${day.result}`);
  const chosenOption = formatChosenOption(day);
  const answerLabel = chosenOption && `${t('daily.history.yourAnswer')} ${chosenOption}`;
  return (
    <PressableScale
      aria-label={[dateLabel, resultLabel, stripInlineMarkdown(question.stem), answerLabel]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint={t('daily.history.openHint')}
      pressedScale={0.98}
      onPress={() => onOpenDay(day)}
    >
      <Card className="gap-1.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="caption">{dateLabel}</Text>
          <Badge label={resultLabel} {...RESULT_APPEARANCES[day.result]} />
        </View>
        <InlineMarkdown source={question.stem} variant="label" numberOfLines={3} />
        {chosenOption === undefined ? (
          <Text variant="caption">{t('content.lessonLink', { title: lesson.title })}</Text>
        ) : (
          <Text variant="caption" numberOfLines={4}>
            {t('daily.history.yourAnswer')}{' '}
            <TextSpan color="text" font={question.optionFormat === 'code' ? 'mono' : 'medium'}>
              {chosenOption}
            </TextSpan>
          </Text>
        )}
      </Card>
    </PressableScale>
  );
}
