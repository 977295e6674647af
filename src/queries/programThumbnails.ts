import type { UseQueryResult } from '@tanstack/react-query';

import {
  findThumbnail,
  setThumbnail,
  type ThumbnailUpdate,
} from '@/src/database/repositories/programThumbnails';
import type { Picture } from '@/src/python/drawing/types';

import { useDatabaseMutation, type DatabaseMutation } from './databaseMutation';
import { useDatabaseQuery } from './databaseQuery';

export function useThumbnail(programId: string): UseQueryResult<Picture | null> {
  return useDatabaseQuery({
    key: ['programs', 'thumbnail', programId],
    read: (reader) => findThumbnail(reader, programId),
  });
}

export function useSetThumbnail(): DatabaseMutation<ThumbnailUpdate> {
  return useDatabaseMutation(setThumbnail, ['programs']);
}
