import { t } from '@/src/i18n/i18n';
import { MAX_FILE_COUNT, MAX_TOTAL_FILE_BYTES } from '@/src/python/files';

/** Returns, for example, "12 bytes", "8.2 kB" or "1 MB". */
export function formatFileSize(byteCount: number): string {
  if (byteCount < 1_000) return t('playground.files.bytes', { count: byteCount });
  const kilobyteCount = Math.round(byteCount / 100) / 10;
  return kilobyteCount < 1_000
    ? t('playground.files.kilobytes', { value: kilobyteCount })
    : t('playground.files.megabytes', { value: Math.round(kilobyteCount / 100) / 10 });
}

export function formatFileLimits(): { maxCount: number; maxSize: string } {
  return { maxCount: MAX_FILE_COUNT, maxSize: formatFileSize(MAX_TOTAL_FILE_BYTES) };
}
