import { useDatabaseQuery } from './useDatabaseQuery';
import { readLabels } from '../db/labels';
import type { Label } from '../model/labels';
import { cacheKeys } from '../store/queryClient';

const NO_LABELS: Label[] = [];

export function useLabelList(): Label[] {
  return useDatabaseQuery(cacheKeys.labels, readLabels) ?? NO_LABELS;
}
